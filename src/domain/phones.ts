/** Digits with nothing between them, and the text that parts them from the digits before. */
interface DigitGroup {
  gap: string;
  digits: string;
}

const TURKISH_NUMBER = /^(?:\+90|0090|90)?0?([2-589]\d{9})$/;
const CALL_CENTRE_NUMBER = /^444\d{4}$/;
const NUMBERS_TYPED_WITHOUT_A_GAP = /\b(?:0[2-589]\d{9}){2,}\b/g;

/** What can stand inside one number, as in `0 (532) 123-45-67`. A comma, a plus or a word cannot. */
const INNER_GAP = /^[ \t\u00A0().\-‐‑–/]*$/;
/** What parts two numbers, but also follows an area code: `030/1234567`. */
const WIDE_GAP = /\/|\s[-–]\s|\t/;

/** Fewer digits are an extension, or the start of a number. */
const FEWEST_DIGITS = 7;
/** The most that the international plan allows, after `00`. */
const MOST_DIGITS = 17;

function digitGroups(text: string): DigitGroup[] {
  const parts = text
    // A number copied from the phone's contacts is wrapped in invisible direction marks.
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(NUMBERS_TYPED_WITHOUT_A_GAP, (numbers) => numbers.replace(/\d{11}/g, '$& '))
    .split(/(\d+)/);
  return parts.flatMap((digits, index) => (index % 2 === 1 ? { gap: parts[index - 1] ?? '', digits } : []));
}

/** The groups that could still belong to the number which begins at `start`. */
function groupsWithinReach(groups: readonly DigitGroup[], start: number): DigitGroup[] {
  const reach: DigitGroup[] = [];
  let digitCount = 0;
  for (const group of groups.slice(start, start + MOST_DIGITS)) {
    const tooLong = digitCount + group.digits.length > MOST_DIGITS;
    const parted = !INNER_GAP.test(group.gap) || (digitCount > FEWEST_DIGITS && WIDE_GAP.test(group.gap));
    if (digitCount > 0 && (tooLong || parted)) break;
    reach.push(group);
    digitCount += group.digits.length;
  }
  return reach;
}

function dialled(groups: readonly DigitGroup[]): string {
  const international = /\+[ (]?$/.test(groups[0]?.gap ?? '');
  // The bracketed zero of `+49 (0) 30 …` is not dialled from abroad.
  const kept = groups.filter(({ gap, digits }) => !(international && digits === '0' && gap.endsWith('(')));
  return (international ? '+' : '') + kept.map(({ digits }) => digits).join('');
}

/** A hyphen can part two numbers or sit inside one, so only the count of digits tells where a number ends. */
function turkishNumberAt(groups: readonly DigitGroup[], start: number): DigitGroup[] | undefined {
  const reach = groupsWithinReach(groups, start);
  const candidates = reach.map((_, index) => reach.slice(0, index + 1));
  return (
    candidates.find((candidate) => TURKISH_NUMBER.test(dialled(candidate))) ??
    candidates.find((candidate) => CALL_CENTRE_NUMBER.test(dialled(candidate)))
  );
}

/** A foreign or mistyped number has no known length. It runs until a Turkish one begins with its zero. */
function otherNumberAt(groups: readonly DigitGroup[], start: number): DigitGroup[] {
  const reach = groupsWithinReach(groups, start);
  const next = reach.findIndex(
    ({ digits }, index) =>
      digits.startsWith('0') &&
      dialled(reach.slice(0, index)).length >= FEWEST_DIGITS &&
      turkishNumberAt(groups, start + index),
  );
  return next === -1 ? reach : reach.slice(0, next);
}

/**
 * Each number in the text, once. A Turkish one becomes `05321234567` however it was spelt; any other keeps its
 * digits and its plus. An extension stays with its number as it was typed: `02121234567 dahili 12`.
 */
export function splitPhones(text: string): string[] {
  const groups = digitGroups(text);
  const phones: string[] = [];

  for (let start = 0; start < groups.length;) {
    const taken = turkishNumberAt(groups, start) ?? otherNumberAt(groups, start);
    const number = dialled(taken);
    const typed = taken.map(({ gap, digits }) => gap + digits).join('');
    const isExtension = start > 0 && number.length < FEWEST_DIGITS && !/[,;+\n]/.test(typed);

    if (isExtension) phones.push(phones.pop() + typed.replace(/[\s()]+/g, ' '));
    else phones.push(number.replace(TURKISH_NUMBER, '0$1'));
    start += taken.length;
  }
  return [...new Set(phones)];
}
