import { groupThousands } from './money';

export interface Selection {
  start: number;
  end: number;
}

interface Retyped {
  text: string;
  caret: number;
}

/** The text was `head + removed + tail`, and became `head + inserted + tail`. */
interface Edit {
  head: string;
  removed: string;
  inserted: string;
  tail: string;
}

/** Each dot in such a text is known to stand between thousands. */
const GROUPED = /^(\d*|\d{1,3}(\.\d{3})+)(,\d{0,2})?$/;
const WHOLE_LIRA = /^(\d*|\d{1,3}(\.\d{3})+)$/;

const withoutDots = (text: string) => text.replaceAll('.', '');

/** The selection tells which of several like digits was typed or deleted. */
function findEdit(before: string, after: string, { start, end }: Selection): Edit {
  const shorter = Math.min(before.length, after.length);
  let tail = 0;
  while (tail < Math.min(shorter, before.length - end) && before.at(-1 - tail) === after.at(-1 - tail))
    tail += 1;
  let head = 0;
  while (head < Math.min(shorter - tail, start) && before[head] === after[head]) head += 1;
  return {
    head: before.slice(0, head),
    removed: before.slice(head, before.length - tail),
    inserted: after.slice(head, after.length - tail),
    tail: before.slice(before.length - tail),
  };
}

/** Puts the dots back between the thousands, and the caret between the same two digits. */
function regroup(beforeCaret: string, afterCaret: string): Retyped {
  const [lira = '', kurus] = withoutDots(beforeCaret + afterCaret).split(',');
  // Zeros that a deleted first digit leaves behind wait, ungrouped, for the digit that replaces it.
  const grouped = lira.startsWith('0') ? lira : groupThousands(lira);
  const text = kurus === undefined ? grouped : `${grouped},${kurus.slice(0, 2)}`;

  let caret = 0;
  for (let passed = 0; passed < withoutDots(beforeCaret).length && caret < text.length; caret += 1) {
    if (text[caret] !== '.') passed += 1;
  }
  return { text, caret };
}

/** Null for an edit that is not plainly one of the digits, which `parseMoney` then reads or refuses. */
function apply({ head, removed, inserted, tail }: Edit, { start, end }: Selection): Retyped | null {
  const before = head + removed + tail;
  const wasRewritten = start === end && removed !== '' && inserted !== '';
  if (wasRewritten) return null;

  // A dot typed at the end may begin the kuruş or the next thousand. Only a third digit after it tells.
  if (inserted === '.' && tail === '' && WHOLE_LIRA.test(head)) {
    const text = `${withoutDots(head)}.`;
    return { text, caret: text.length };
  }
  if (/^[1-9]\d*\.\d\d$/.test(head) && /^\d$/.test(inserted) && tail === '')
    return regroup(head + inserted, '');

  if (!GROUPED.test(before)) return null;
  if (removed === '.' && inserted === '' && start > head.length) return regroup(head.slice(0, -1), tail);
  if (inserted === ',') {
    const fits = !head.includes(',') && /^\d{0,2}$/.test(tail);
    return fits ? regroup(`${head},`, tail) : { text: before, caret: head.length };
  }
  return WHOLE_LIRA.test(inserted) ? regroup(head + inserted, tail) : null;
}

/**
 * Keeps a sum grouped while it is edited. Left alone, backspace on `25.555` would give `25.55`, which reads as
 * 25,55 TL. `selection` is where the caret stood in `before`.
 */
export function retypeMoney(before: string, after: string, selection?: Selection): Retyped {
  const edited = selection ?? { start: before.length, end: before.length };
  const edit = findEdit(before, after, edited);
  return apply(edit, edited) ?? { text: after, caret: after.length - edit.tail.length };
}
