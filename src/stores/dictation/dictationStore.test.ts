import fc from 'fast-check';
import { createScriptedDictation, SPEECH_SYSTEMS } from '../../../dev/standIns/scriptedRecogniser';
import { openTestApp } from '../../../test/support/testApp';
import { createTestServices } from '../../../test/support/testServices';
import { finishDictation, startDictation } from './dictationStore';

const WORDS = 'kiracı kiraya veren evi aidatı yarın teslim eder ve depozito iade edilir'.split(' ');

const appOn = (system) =>
  openTestApp({ ...createTestServices(), dictation: createScriptedDictation(system) });

async function dictating(app) {
  let heard = [];
  const running = startDictation(app, {
    onListening() {},
    onHeard: ({ finished, unfinished }) => (heard = [...finished, unfinished].filter(Boolean)),
  });
  await jest.advanceTimersByTimeAsync(1);
  return { ...running, heard: () => heard };
}

beforeEach(() => jest.useFakeTimers());

test.each(SPEECH_SYSTEMS)('on %s, any phrases are heard once each, in order', async (system) => {
  const app = await appOn(system);
  const { recogniser } = app.services.dictation;
  const phrase = fc.array(fc.constantFrom(...WORDS), { minLength: 2, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(fc.array(phrase, { minLength: 1, maxLength: 6 }), async (phrases) => {
      const { heard } = await dictating(app);
      for (const words of phrases) {
        recogniser.pause();
        await jest.advanceTimersByTimeAsync(2000);
        words.forEach(recogniser.hear);
      }
      await finishDictation(app);

      expect(heard()).toEqual(phrases.map((words) => words.join(' ')));
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('a silence that ends the recogniser does not end the dictation', async () => {
  const app = await appOn('android12');
  const { dictation, clock } = app.services;
  await dictating(app);

  for (let silence = 0; silence < 10; silence += 1) {
    clock.set(new Date(clock.now().getTime() + 5000));
    dictation.recogniser.end('no-speech');
    await jest.advanceTimersByTimeAsync(1);
  }

  expect(dictation.recogniser.isListening()).toBe(true);
});

test('a recogniser that keeps ending at once is not restarted for ever', async () => {
  const app = await appOn('android13');
  const { recogniser } = app.services.dictation;
  recogniser.native.addListener('audiostart', () => recogniser.end('no-speech'));

  const { ended } = await dictating(app);

  expect(await ended).toBe('failed');
});

test('a second dictation takes the microphone from the first', async () => {
  const app = await appOn('android13');
  const { recogniser } = app.services.dictation;
  const first = await dictating(app);
  recogniser.hear('kiracı');

  const second = await dictating(app);
  recogniser.hear('aidat');
  await finishDictation(app);

  expect([first.heard(), second.heard()]).toEqual([['kiracı'], ['aidat']]);
});
