import { createScriptedDictation, createScriptedRecogniser } from '../../dev/standIns/scriptedRecogniser';
import { createDictation } from './dictation';

function listening(dictation, place = 'device') {
  const microphone = new AbortController();
  return { microphone, ended: dictation.listen({ place, signal: microphone.signal, onResult() {} }) };
}

afterEach(() => jest.useRealTimers());

test('an iPhone in another language is not trusted to do Turkish on the device', async () => {
  const { native } = createScriptedRecogniser('ios18');

  const dictation = createDictation(native, { os: 'ios', systemLanguage: 'en-TR' });

  expect(await dictation.turkishOnDevice()).toBe('unsupported');
});

test('an Android phone that will not list its languages is not trusted either', async () => {
  const dictation = createScriptedDictation('android13');
  jest.spyOn(dictation.recogniser.native, 'getSupportedLocales').mockRejectedValue(new Error('error_14'));

  expect(await dictation.turkishOnDevice()).toBe('unsupported');
});

test('recognition on the device never asks for the permission to send speech to Apple', async () => {
  const dictation = createScriptedDictation('ios18');
  const widerRequest = jest.spyOn(dictation.recogniser.native, 'requestPermissionsAsync');

  await dictation.requestPermission('device');

  expect(widerRequest).not.toHaveBeenCalled();
});

test.each([
  ['no-speech', 'device', null],
  ['interrupted', 'device', 'interrupted'],
  ['service-not-allowed', 'device', 'unavailable'],
  ['network', 'online', 'offline'],
  ['network', 'device', 'failed'],
])('the error %s, with recognition %s, is the problem %s', async (error, place, problem) => {
  const dictation = createScriptedDictation('ios18');
  const { ended } = listening(dictation, place);

  dictation.recogniser.end(error);

  expect(await ended).toBe(problem);
});

test('a late end of the run before does not end this one', async () => {
  const dictation = createScriptedDictation('android13');
  dictation.recogniser.end();
  const { ended } = listening(dictation);

  dictation.recogniser.end('interrupted');

  expect(await ended).toBe('interrupted');
});

test('a recogniser that does not answer a stop is made to give up the microphone', async () => {
  jest.useFakeTimers();
  const dictation = createScriptedDictation('android13');
  jest.spyOn(dictation.recogniser.native, 'stop').mockImplementation(() => {});
  const { microphone } = listening(dictation);

  microphone.abort();
  await jest.advanceTimersByTimeAsync(2500);

  expect(dictation.recogniser.isListening()).toBe(false);
});
