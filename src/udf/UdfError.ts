const MESSAGES = {
  invalid: 'The file is not a valid UDF',
  fileTooLarge: 'The file is over 20 MB',
  contentTooLarge: 'The file unpacks to over 50 MB',
};

type UdfRefusal = keyof typeof MESSAGES;

/** Why `readUdf` refused a file. */
export class UdfError extends Error {
  override readonly name = 'UdfError';
  readonly reason: UdfRefusal;

  constructor(reason: UdfRefusal, cause?: unknown) {
    super(MESSAGES[reason], { cause });
    this.reason = reason;
  }
}
