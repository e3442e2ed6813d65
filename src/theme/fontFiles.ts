// One import a weight: a package's index would ship all of its weights.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_400Regular_Italic } from '@expo-google-fonts/tinos/400Regular_Italic';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import { Tinos_700Bold_Italic } from '@expo-google-fonts/tinos/700Bold_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Tinos_400Regular,
  Tinos_400Regular_Italic,
  Tinos_700Bold,
  Tinos_700Bold_Italic,
  ...Ionicons.font,
};
