import { createHash } from 'node:crypto';

/** Returns a whole number from 0 up to, but not including, `limit`. */
export type Random = (limit: number) => number;

export function seededRandom(seed: number): Random {
  let draws = 0;
  return (limit) => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32LE() % limit;
}

export function pick<T>(items: readonly T[], random: Random): T {
  return items[random(items.length)];
}

const EXTREME_BYTES = [[0], [0xff], [0x80], [0, 0, 0, 0], [0xff, 0xff, 0xff, 0xff], [0xff, 0xff, 0xff, 0x7f]];
const EXTREME_NUMBERS = ['', '0', '-1', '0.5', '65536', '4294967296', '1e999', 'NaN'];
const AWKWARD_TEXTS = ['\0', '\r', '\n', '\t', '\uFEFF', '\u0307', '😀', '__proto__', 'constructor', '$&'];

const LONGEST_REPETITION = 10_000;

/** Mostly one change, since most readers refuse at the first fault and never see a second. */
function applySome(mutations, input, random: Random) {
  let output = input;
  for (let left = pick([1, 1, 2, 4], random); left > 0; left -= 1) output = pick(mutations, random)(output);
  return output;
}

/** Damages any file: flips, overwrites, cuts out, repeats or cuts off bytes. */
export function mutateBytes(original: Uint8Array, random: Random): Uint8Array {
  const spliced = (bytes, removed, inserted) => {
    const at = random(bytes.length + 1);
    return Buffer.concat([
      bytes.subarray(0, at),
      Buffer.from(inserted(bytes.subarray(at))),
      bytes.subarray(at + removed),
    ]);
  };
  const extreme = pick(EXTREME_BYTES, random);
  const mutations = [
    (bytes) => spliced(bytes, 1, ([byte]) => [byte ^ (1 << random(8))]),
    (bytes) => spliced(bytes, 1, () => [random(256)]),
    (bytes) => spliced(bytes, extreme.length, () => extreme),
    (bytes) => spliced(bytes, 1 + random(32), () => []),
    (bytes) => spliced(bytes, 0, (rest) => rest.subarray(0, 1 + random(64))),
    (bytes) => spliced(bytes, bytes.length, () => []),
  ];
  return applySome(mutations, original, random);
}

/**
 * Changes a text unit by unit, so that most results pass a syntax check and reach the code behind it. Each of
 * `units` is a global pattern for one kind of unit, such as a line, a tag or a quoted value.
 */
export function mutateText(original: string, units: readonly RegExp[], random: Random): string {
  const replaced = (text, unit, replacement) => {
    const matches = [...text.matchAll(unit)];
    if (matches.length === 0) return text;
    const { 0: found, index } = pick(matches, random);
    const [another] = pick(matches, random);
    return text.slice(0, index) + replacement(found, another) + text.slice(index + found.length);
  };
  const repeated = (found) => found.repeat(2 + random(Math.ceil(LONGEST_REPETITION / found.length)));
  const mutations = [
    (text) => replaced(text, pick(units, random), () => ''),
    (text) => replaced(text, pick(units, random), repeated),
    (text) => replaced(text, pick(units, random), (_found, another) => another),
    (text) => replaced(text, pick(units, random), (found, another) => found + another),
    (text) => replaced(text, /\d+/g, () => pick(EXTREME_NUMBERS, random)),
    (text) => replaced(text, /\p{L}+/gu, () => pick(AWKWARD_TEXTS, random)),
  ];
  return applySome(mutations, original, random);
}
