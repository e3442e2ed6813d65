import type { PermissionStatus } from 'expo';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionNativeEventMap as Events,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { capitalise } from '../../src/domain/turkishText';
import { createDictation, type Recogniser, type TurkishOnDevice } from '../../src/services/dictation';

/**
 * How each system answers a pause, as expo-speech-recognition's native code and its users' reports describe it:
 * - `ios16` starts its transcript afresh, with no final result.
 * - `ios17` keeps one growing transcript, which is final only when it is stopped.
 * - `ios18` gives a final result, puts a space before later ones, and ends with an empty one.
 * - `android12` gives a final result and ends.
 * - `android13` gives a final result and goes on. When it is stopped, it can end twice.
 */
export const SPEECH_SYSTEMS = ['ios16', 'ios17', 'ios18', 'android12', 'android13'] as const;
export type SpeechSystem = (typeof SPEECH_SYSTEMS)[number];

export interface SpeechSettings {
  turkish: TurkishOnDevice;
  permitted: boolean;
}

/** Stands in for the native module. It has no microphone, and hears only what it is told. */
export function createScriptedRecogniser(system: SpeechSystem) {
  const settings: SpeechSettings = { turkish: 'installed', permitted: true };
  const starts: ExpoSpeechRecognitionOptions[] = [];
  const listeners = new Set<{ name: keyof Events; listener(event: unknown): void }>();
  const isIos = system.startsWith('ios');
  let running = false;
  let words: string[] = [];
  let lead = '';

  /** Native events arrive after the call that caused them, and one at a time. */
  let delivered = Promise.resolve();
  function emit<Name extends keyof Events>(name: Name, event: Events[Name]) {
    delivered = delivered.then(() =>
      [...listeners].forEach((entry) => entry.name === name && entry.listener(event)),
    );
  }

  function emitResult(isFinal: boolean) {
    const transcript = lead + (isIos ? capitalise(words.join(' ')) : words.join(' '));
    emit('result', {
      isFinal,
      results: words.length > 0 ? [{ transcript, confidence: 0, segments: [] }] : [],
    });
  }

  function end(error?: ExpoSpeechRecognitionErrorCode) {
    running = false;
    if (error) emit('error', { error, message: error });
    emit('end', null);
  }

  const permission = async () => ({
    granted: settings.permitted,
    status: (settings.permitted ? 'granted' : 'denied') as PermissionStatus,
    canAskAgain: false,
    expires: 'never' as const,
  });

  const native: Recogniser = {
    addListener(name, listener) {
      const entry = { name, listener: listener as (event: unknown) => void };
      listeners.add(entry);
      return { remove: () => void listeners.delete(entry) };
    },
    start(options) {
      starts.push(options);
      [running, words, lead] = [true, [], ''];
      emit('audiostart', { uri: null, timestamp: 0 });
    },
    stop() {
      if (words.length === 0 && !lead) return end(isIos ? 'no-speech' : 'client');
      emitResult(true);
      end();
      if (system === 'android13') end();
    },
    abort: () => end('aborted'),
    supportsOnDeviceRecognition: () => settings.turkish !== 'unsupported',
    getSupportedLocales: async () => ({
      locales: ['en-US', 'tr-TR'],
      installedLocales: isIos || settings.turkish === 'installed' ? ['en-US', 'tr-TR'] : ['en-US'],
    }),
    async androidTriggerOfflineModelDownload() {
      settings.turkish = 'installed';
      return { status: 'download_success', message: '' };
    },
    requestMicrophonePermissionsAsync: permission,
    requestPermissionsAsync: permission,
  };

  return {
    native,
    settings,
    /** The options of each run so far. */
    starts,
    isListening: () => running,
    hear(word: string) {
      if (!running) return;
      words.push(word);
      emitResult(false);
    },
    pause() {
      if (!running || words.length === 0) return;
      emitResult(system !== 'ios16' && system !== 'ios17');
      if (system !== 'ios17') words = [];
      if (system === 'ios18') lead = ' ';
      if (system === 'android12') end();
    },
    end,
  };
}

/** The app's own dictation service, on a scripted recogniser. */
export function createScriptedDictation(system: SpeechSystem = 'android13') {
  const recogniser = createScriptedRecogniser(system);
  const dictation = createDictation(
    recogniser.native,
    system.startsWith('ios') ? { os: 'ios', systemLanguage: 'tr-TR' } : { os: 'android' },
  );
  return { ...dictation, recogniser };
}
