import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Recognition } from '../domain/dictation/transcript';
import { withoutOpeningCapital } from '../domain/dictation/withoutOpeningCapital';

export type RecognitionPlace = 'device' | 'online';
export type TurkishOnDevice = 'installed' | 'downloadable' | 'unsupported';
export type DictationProblem = 'refused' | 'interrupted' | 'offline' | 'unavailable' | 'failed';

export interface Listening {
  place: RecognitionPlace;
  /** Aborting it stops the microphone. The last words still arrive. */
  signal: AbortSignal;
  onResult(result: Recognition): void;
}

export interface Dictation {
  turkishOnDevice(): Promise<TurkishOnDevice>;
  downloadTurkish(): Promise<unknown>;
  requestPermission(place: RecognitionPlace): Promise<boolean>;
  /** One run of the recogniser, which may end by itself at a silence. */
  listen(listening: Listening): Promise<DictationProblem | null>;
}

export type Recogniser = Pick<
  typeof ExpoSpeechRecognitionModule,
  | 'abort'
  | 'addListener'
  | 'androidTriggerOfflineModelDownload'
  | 'getSupportedLocales'
  | 'requestMicrophonePermissionsAsync'
  | 'requestPermissionsAsync'
  | 'start'
  | 'stop'
  | 'supportsOnDeviceRecognition'
>;

export type SpeechPlatform = { os: 'android' } | { os: 'ios'; systemLanguage: string | undefined };

const TURKISH = 'tr-TR';
/** A recogniser that was told to stop may never answer, and would keep the microphone. */
const LAST_WORDS_MS = 2500;

const SILENCES: ExpoSpeechRecognitionErrorCode[] = ['no-speech', 'speech-timeout'];

function problemOf(code: ExpoSpeechRecognitionErrorCode, place: RecognitionPlace): DictationProblem {
  switch (code) {
    case 'interrupted':
    case 'audio-capture':
      return 'interrupted';
    case 'not-allowed':
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    case 'network':
      return place === 'online' ? 'offline' : 'failed';
    default:
      return 'failed';
  }
}

/** Takes the native module as an argument, since importing it throws in Expo Go. */
export function createDictation(recogniser: Recogniser, platform: SpeechPlatform): Dictation {
  async function turkishOnDevice(): Promise<TurkishOnDevice> {
    if (!recogniser.supportsOnDeviceRecognition()) return 'unsupported';
    // iOS gives that answer for the system's language, and calls every locale installed. Where it lacks Turkish,
    // the library drops `requiresOnDeviceRecognition` without a word.
    if (platform.os === 'ios') return platform.systemLanguage === TURKISH ? 'installed' : 'unsupported';

    const supported = await recogniser.getSupportedLocales({}).catch(() => null);
    if (supported?.installedLocales.includes(TURKISH)) return 'installed';
    return supported?.locales.includes(TURKISH) ? 'downloadable' : 'unsupported';
  }

  /** The wider permission is the one that lets an iPhone send speech to Apple. */
  async function requestPermission(place: RecognitionPlace): Promise<boolean> {
    const { granted } = await (place === 'device'
      ? recogniser.requestMicrophonePermissionsAsync()
      : recogniser.requestPermissionsAsync());
    return granted;
  }

  function listen({ place, signal, onResult }: Listening): Promise<DictationProblem | null> {
    return new Promise((resolve) => {
      // Android can end a run twice, and the second `end` must not be taken for the next run's.
      let hasBegun = false;
      let lastWordsTimer: ReturnType<typeof setTimeout> | undefined;

      const subscriptions = [
        recogniser.addListener('audiostart', () => (hasBegun = true)),
        recogniser.addListener('result', ({ results, isFinal }) => {
          const text = results[0]?.transcript ?? '';
          onResult({ text: platform.os === 'ios' ? withoutOpeningCapital(text) : text, isFinal });
        }),
        recogniser.addListener('error', ({ error }) => {
          if (error !== 'aborted' && !SILENCES.includes(error)) finish(problemOf(error, place));
        }),
        recogniser.addListener('end', () => hasBegun && finish(null)),
      ];

      function finish(problem: DictationProblem | null) {
        clearTimeout(lastWordsTimer);
        signal.removeEventListener('abort', stop);
        subscriptions.forEach((subscription) => subscription.remove());
        resolve(problem);
      }

      function stop() {
        lastWordsTimer = setTimeout(() => {
          finish(null);
          recogniser.abort();
        }, LAST_WORDS_MS);
        recogniser.stop();
      }

      signal.addEventListener('abort', stop);
      recogniser.start({
        lang: TURKISH,
        continuous: true,
        interimResults: true,
        maxAlternatives: 1,
        requiresOnDeviceRecognition: place === 'device',
        iosTaskHint: 'dictation',
      });
    });
  }

  return {
    turkishOnDevice,
    downloadTurkish: () => recogniser.androidTriggerOfflineModelDownload({ locale: TURKISH }),
    requestPermission,
    listen,
  };
}
