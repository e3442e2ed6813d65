const TURKISH_LENGTH = 26;

/** Capitals and digits alone. The 24 digits that people copy without the `TR` get it back. */
export function normaliseIban(typed: string): string {
  const compact = typed
    .toUpperCase()
    .replace(/^\s*[Iİ]BAN\s*:?/, '')
    .replace(/[\s.-]/g, '');
  return /^\d{24}$/.test(compact) ? `TR${compact}` : compact;
}

/** The mod 97 check of ISO 13616. */
export function isValidIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) return false;
  if (iban.startsWith('TR') && iban.length !== TURKISH_LENGTH) return false;
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, (letter) =>
    String(parseInt(letter, 36)),
  );
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/** In groups of four. */
export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
