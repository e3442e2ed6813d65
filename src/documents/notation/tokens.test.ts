import fc from 'fast-check';
import { parseTokens, writeTokens } from './tokens';

test.each([
  ['{{evictionDate}}', { type: 'slot', key: 'evictionDate' }],
  ['{{arrearsItems.total}}', { type: 'slot', key: 'arrearsItems', view: 'total' }],
  ['{{tenant|kiracı|kiracılar}}', { type: 'plural', key: 'tenant', one: 'kiracı', many: 'kiracılar' }],
  ['{{tenant|| birlikte}}', { type: 'plural', key: 'tenant', one: '', many: ' birlikte' }],
  [
    '[[ ve {{date#2}}]]',
    {
      type: 'optional',
      pieces: [
        { type: 'text', text: ' ve ' },
        { type: 'slot', key: 'date#2' },
      ],
    },
  ],
])('%s is one token', (text, token) => {
  expect(parseTokens(text)).toEqual([token]);
});

test('any text, once written, is read back as text and nothing else', () => {
  const markup = fc.string({
    unit: fc.constantFrom('{{', '}}', '[[', ']]', '{', ']', '\\', '|', 'tenant', '\n'),
    minLength: 1,
  });

  fc.assert(
    fc.property(markup, (text) => {
      expect(parseTokens(writeTokens([{ type: 'text', text }]))).toEqual([{ type: 'text', text }]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
