import { NewerDatabaseError } from '../db/migrate';
import { RowGoneError } from '../db/transaction';
import { IncompleteVersionError } from '../db/versionParts';
import { i18n } from '../i18n';
import { UdfError } from '../udf/UdfError';

/** A failure whose message is already a Turkish sentence for the mediator. */
export class Refusal extends Error {}

/** What went wrong and what to do next. No library's English reaches the screen. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof UdfError) return i18n.t(`documents.refusal.${error.reason}`);
  if (error instanceof IncompleteVersionError) return i18n.t('documents.version.incomplete');
  if (error instanceof RowGoneError) return i18n.t('common.failure.gone');
  if (error instanceof NewerDatabaseError) return i18n.t('common.failure.newerDatabase');
  if (/disk is full|ENOSPC|No space left|out of space/i.test(String(error)))
    return i18n.t('common.failure.diskFull');
  return i18n.t('common.failure.unknown');
}
