import { splitPhones } from '../phones';

/** Without its extension, whose digits would make it another number. */
export function numberToDial(phone: string): string {
  const [tidy = ''] = splitPhones(phone);
  return /^\+?\d*/.exec(tidy)?.[0] ?? '';
}

/** A Turkish number that takes no text message. A foreign one may. */
export function isLandline(phone: string): boolean {
  return /^(?:0[2-489]|444)/.test(numberToDial(phone));
}

/** `0532 123 45 67`. Anything but a Turkish number stays as it is. */
export function spacedPhone(phone: string): string {
  return phone.replace(/^(0\d{3})(\d{3})(\d\d)(\d\d)(?= |$)/, '$1 $2 $3 $4');
}
