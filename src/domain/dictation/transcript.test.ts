import { afterPause, afterRestart, afterResult, NOTHING_HEARD, phrasesOf } from './transcript';

const partial = (text) => (transcript) => afterResult(transcript, { text, isFinal: false });
const final = (text) => (transcript) => afterResult(transcript, { text, isFinal: true });

function phrasesAfter(...events) {
  const { finished, unfinished } = phrasesOf(
    events.reduce((transcript, event) => event(transcript), NOTHING_HEARD),
  );
  return [...finished, unfinished].filter(Boolean);
}

test('a result corrects the one before it', () => {
  expect(phrasesAfter(partial('ki ra'), partial('kira'), partial('kiracı evi'))).toEqual(['kiracı evi']);
});

test('words that turn into figures are not kept beside them', () => {
  expect(phrasesAfter(partial('kırk beş bin lira'), partial('45.000 TL'))).toEqual(['45.000 TL']);
});

test('a final result that comes after a pause corrects its phrase', () => {
  expect(phrasesAfter(partial('kırk beş bin'), afterPause, final('45.000'))).toEqual(['45.000']);
});

test('a result after a final one starts a new phrase', () => {
  expect(phrasesAfter(final('kiracı evi'), partial(' boşaltır'))).toEqual(['kiracı evi', 'boşaltır']);
});

test('a growing transcript is split where the speaker paused', () => {
  expect(phrasesAfter(partial('kiracı evi'), afterPause, partial('kiracı evi boşaltır'))).toEqual([
    'kiracı evi',
    'boşaltır',
  ]);
});

test('a transcript that goes on growing after a final result doubles nothing', () => {
  expect(phrasesAfter(final('kiracı evi'), partial(' kiracı evi boşaltır'))).toEqual([
    'kiracı evi',
    'boşaltır',
  ]);
});

test('words after a pause do not replace those before it', () => {
  expect(phrasesAfter(partial('kiracı evi'), afterPause, partial('boşaltır'))).toEqual([
    'kiracı evi',
    'boşaltır',
  ]);
});

test('a fresh start is noticed even where no pause was', () => {
  expect(phrasesAfter(partial('kiracı evi yarın boşaltır'), partial('aidatı'))).toEqual([
    'kiracı evi yarın boşaltır',
    'aidatı',
  ]);
});

test('a new phrase may open with the word that the last one opened with', () => {
  expect(phrasesAfter(partial('kiracı evi boşaltır'), afterPause, partial('kiracı'))).toEqual([
    'kiracı evi boşaltır',
    'kiracı',
  ]);
});

test('a phrase that is sent again after a pause, slightly corrected, is not doubled', () => {
  expect(phrasesAfter(partial('kiracı evi boşaltı'), afterPause, partial('kiracı evi boşaltır'))).toEqual([
    'kiracı evi boşaltır',
  ]);
});

test('a final result that is sent twice counts once', () => {
  expect(phrasesAfter(final('kiracı evi'), final(' kiracı evi'))).toEqual(['kiracı evi']);
});

test('two final results that are nearly alike are two phrases', () => {
  expect(phrasesAfter(final('birinci taksit ödenir'), final('ikinci taksit ödenir'))).toEqual([
    'birinci taksit ödenir',
    'ikinci taksit ödenir',
  ]);
});

test('a word that is said twice counts twice', () => {
  expect(phrasesAfter(final('ayrı'), partial('ayrı'), final('ayrı'))).toEqual(['ayrı', 'ayrı']);
});

test('an empty final result erases nothing', () => {
  expect(phrasesAfter(partial('kiracı evi'), final(''))).toEqual(['kiracı evi']);
});

test('words that never became final survive a restart', () => {
  expect(phrasesAfter(partial('kiracı'), afterRestart, partial('kiracı'))).toEqual(['kiracı', 'kiracı']);
});

test('a sum that turns into figures after a pause is not doubled', () => {
  expect(phrasesAfter(partial('kiracı kırk beş bin'), afterPause, partial('kiracı 45.000 TL öder'))).toEqual([
    'kiracı 45.000',
    'TL öder',
  ]);
});

test('a pause keeps its place when two words before it become one', () => {
  expect(
    phrasesAfter(partial('iş yeri boşaltılır nokta'), afterPause, partial('işyeri boşaltılır nokta anahtar')),
  ).toEqual(['işyeri boşaltılır nokta', 'anahtar']);
});

test('a fresh start with a figure does not replace the words before it', () => {
  expect(phrasesAfter(partial('kiracı evi yarın boşaltır'), partial('15'))).toEqual([
    'kiracı evi yarın boşaltır',
    '15',
  ]);
});

test('a word that comes only as a final result does not replace the phrase before it', () => {
  expect(phrasesAfter(partial('kiracı öder'), afterPause, final('nokta'))).toEqual(['kiracı öder', 'nokta']);
});

test('a line break that the recogniser makes itself doubles nothing', () => {
  expect(phrasesAfter(partial('ödenir\n'), afterPause, partial('ödenir\nkiracı'))).toEqual([
    'ödenir\n',
    'kiracı',
  ]);
});

test('a phone number that is regrouped as it grows is not doubled', () => {
  expect(phrasesAfter(partial('0 532 123 45'), partial('05321234567'))).toEqual(['05321234567']);
});
