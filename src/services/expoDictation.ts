import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';
import { createDictation, type SpeechPlatform } from './dictation';

function speechPlatform(): SpeechPlatform {
  if (Platform.OS !== 'ios') return { os: 'android' };
  const languages = Settings.get('AppleLanguages') as string[] | undefined;
  return { os: 'ios', systemLanguage: languages?.[0] };
}

export const expoDictation = createDictation(ExpoSpeechRecognitionModule, speechPlatform());
