import { retypeMoney, type Selection } from '../../domain/retypeMoney';

interface Input {
  text: string;
  caret: number;
}

const BACKSPACE = '';

function textAfter({ text, caret }: Input, key: string): string {
  const head = text.slice(0, caret);
  return (key === BACKSPACE ? head.slice(0, -1) : head + key) + text.slice(caret);
}

/** The one key that turns `input` into `typed`, if any does. */
function keyBetween(input: Input, typed: string): string | undefined {
  return [BACKSPACE, typed.charAt(input.caret)].find((key) => textAfter(input, key) === typed);
}

/**
 * Follows one sum as it is typed. A phone's input hears of each regrouping a moment later, and until then reports
 * carets and edits of the text that it still holds. Taken as they come, they would make 1.2345 of 12.345.
 */
export function createMoneyTyping() {
  let selection: Selection | undefined;
  /** What the input may still hold. */
  let ungrouped: Input | undefined;
  let caretOfEditIsDue = false;

  return {
    type(shown: string, typed: string): Input {
      const regrouped = { text: shown, caret: selection?.end ?? shown.length };
      const hasArrived = keyBetween(regrouped, typed) !== undefined;
      const earlyKey = ungrouped && !hasArrived ? keyBetween(ungrouped, typed) : undefined;
      const edited = ungrouped && earlyKey !== undefined ? ungrouped : regrouped;
      const meant = earlyKey === undefined ? typed : textAfter(regrouped, earlyKey);
      const { text, caret } = retypeMoney(shown, meant, selection);

      selection = { start: caret, end: caret };
      ungrouped =
        text === typed ? undefined : { text: typed, caret: edited.caret + typed.length - edited.text.length };
      caretOfEditIsDue = true;
      return { text, caret };
    },

    select(reported: Selection): void {
      const isCaretOfEdit = caretOfEditIsDue && reported.start === ungrouped?.caret;
      caretOfEditIsDue = false;
      if (isCaretOfEdit) return;
      selection = reported;
      ungrouped = undefined;
    },

    leave(): void {
      selection = undefined;
      ungrouped = undefined;
    },
  };
}
