import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from './src/components/SheetHost';
import { ToastHost } from './src/components/ToastHost';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartFailedScreen } from './src/screens/failures/StartFailedScreen';
import { AppLock } from './src/screens/lock/AppLock';
import type { Services } from './src/services/services';
import { AppContext } from './src/stores/appCore';
import { useRunningApp } from './src/stores/useRunningApp';
import { ChosenTheme, useSystemScheme } from './src/theme/ChosenTheme';
import { FONT_FILES } from './src/theme/fontFiles';
import { SchemeContext } from './src/theme/useTheme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Drawn over the screens, inside the app's providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const app = useRunningApp(services);
  const systemScheme = useSystemScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const starting = app.status === 'loading' || (!fontsLoaded && !fontError);

  useEffect(() => {
    if (!starting) SplashScreen.hide();
  }, [starting]);

  if (starting) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            {app.status === 'failed' ? (
              <SchemeContext value={systemScheme}>
                <StartFailedScreen error={app.error} retry={app.retry} />
              </SchemeContext>
            ) : (
              <AppContext value={app.data}>
                <ChosenTheme>
                  <AppLock>
                    <SheetHost>
                      <RootNavigator />
                      {children}
                    </SheetHost>
                    <ToastHost />
                  </AppLock>
                </ChosenTheme>
              </AppContext>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
