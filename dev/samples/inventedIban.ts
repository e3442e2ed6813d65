/** Passes the check, at a bank code that no bank has. */
export function inventedIban(accountNo: number): string {
  const account = `999990${String(accountNo).padStart(16, '0')}`;
  const checkDigits = 98n - (BigInt(`${account}292700`) % 97n);
  return `TR${String(checkDigits).padStart(2, '0')}${account}`;
}
