import fc from 'fast-check';
import { createMoneyTyping } from './createMoneyTyping';

/**
 * Types into a model of a phone's input. `<` is backspace, and `isLate` says after which keys the regrouped text
 * has not arrived yet. Android reports the caret again once it has; iOS does not.
 */
function typeOn(os, keys, isLate = (_index) => false, input = { text: '', caret: 0 }) {
  const typing = createMoneyTyping();
  const reportCaret = () => typing.select({ start: input.caret, end: input.caret });
  let shown = input;
  reportCaret();

  [...keys].forEach((key, index) => {
    const head = input.text.slice(0, input.caret);
    if (key === '<' && head === '') return;
    const newHead = key === '<' ? head.slice(0, -1) : head + key;
    input = { text: newHead + input.text.slice(input.caret), caret: newHead.length };
    shown = typing.type(shown.text, input.text);
    reportCaret();
    if (isLate(index)) return;
    input = shown;
    if (os === 'android') reportCaret();
  });
  return shown.text;
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test.each([
    ['100005', '100.005'],
    ['1234567', '1.234.567'],
    ['1250,50', '1.250,50'],
    ['25555<<', '255'],
  ])('the keys %s give %s', (keys, text) => {
    expect(typeOn(os, keys)).toBe(text);
  });

  test('the dot of an English keypad begins the kuruş', () => {
    expect(typeOn(os, '1250.50')).toBe('1250.50');
  });

  test('digits typed in the middle stay in order', () => {
    expect(typeOn(os, '234', undefined, { text: '1.000,00', caret: 1 })).toBe('1.234.000,00');
  });

  test('a held backspace that outruns the app makes no kuruş of the thousands', () => {
    expect(typeOn(os, '<<', () => true, { text: '25.555', caret: 6 })).toBe('255');
  });

  test('the text is the same however late each regrouping arrives', () => {
    const keys = fc.stringMatching(/^[1-9][015<]{0,8}([,.][05]{0,2})?<{0,6}$/, { size: 'large' });
    const lateness = fc.array(fc.boolean(), { minLength: 18, maxLength: 18 });

    fc.assert(
      fc.property(keys, lateness, (pressed, late) => {
        expect(typeOn(os, pressed, (index) => late[index])).toBe(typeOn('android', pressed));
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
