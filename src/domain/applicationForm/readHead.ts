import { capitalise, fold, lowerTr } from '../turkishText';
import type { Line } from './readLines';

interface Head {
  bureau: string;
  hasTitle: boolean;
  unread: Line[];
}

/** The three parts of the head, in folded text. Any of them may share a line. */
const HEAD_LINE =
  /^(t\.? ?c(?:\. ?| |$))?(?:(.{1,60}? )?arabuluculuk burosu(?:['’]?na)? ?)?(?:arabuluculuk basvuru formu)?$/;
const TITLE = 'arabuluculuk basvuru formu';

/** Whatever stands above the head, such as the subject of the mail that brought it, is no part of the form. */
export function readHead(lines: readonly Line[]): Head {
  const head: Head = { bureau: '', hasTitle: false, unread: [] };
  let begun = false;

  for (const line of lines) {
    const folded = fold(line.text);
    const [isHeadLine, republic = '', place = ''] = HEAD_LINE.exec(folded) ?? [];
    const isTitle = folded.endsWith(TITLE);
    if (!isHeadLine && !isTitle) {
      head.unread.push(line);
      continue;
    }

    if (!begun || republic) head.unread = [];
    begun = true;
    head.hasTitle ||= isTitle;
    if (place) {
      const words = lowerTr(line.text.slice(republic.length, republic.length + place.length - 1)).split(' ');
      head.bureau = words.map(capitalise).join(' ');
    }
  }
  return head;
}
