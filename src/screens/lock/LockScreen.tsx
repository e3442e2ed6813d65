import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useApp, useAppStore } from '../../stores/appCore';
import { unlock } from '../../stores/lock/lockActions';
import { createLockStore } from '../../stores/lock/lockStore';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Android's back button would otherwise close the sheets and screens that lie under the lock. */
function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** A bare cover while the app is merely away, as it is behind Android's share sheet. */
export function LockScreen() {
  const locked = useAppStore(createLockStore, (state) => state.locked);

  useEffect(() => {
    Keyboard.dismiss();
    const backButton = BackHandler.addEventListener('hardwareBackPress', leaveApp);
    return () => backButton.remove();
  }, []);

  return (
    <LinearGradient
      colors={useTheme().gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      {locked && <UnlockPrompt />}
    </LinearGradient>
  );
}

function UnlockPrompt() {
  const { t } = useTranslation();
  const app = useApp();
  const theme = useTheme();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={[layout.centred, styles.message]}>
        <View style={[layout.centred, styles.tile, { backgroundColor: theme.onBrandVeil }]}>
          <Icon name="lock-closed" ink="onBrand" size={44} />
        </View>
        <Text variant="display" ink="onBrand" role="heading" style={layout.centredText}>
          {t('lock.locked')}
        </Text>
        <Text ink="onBrandSecondary" style={layout.centredText}>
          {t('lock.lockedHint')}
        </Text>
      </ScrollView>
      <Button variant="accent" icon="lock-open" label={t('lock.unlock')} onPress={() => unlock(app)} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: space.xxl },
  message: { flexGrow: 1, gap: space.sm, paddingBottom: space.lg },
  tile: { width: 96, height: 96, borderRadius: radii.sheet, marginBottom: space.lg },
});
