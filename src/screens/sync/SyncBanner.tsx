import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../navigation/routes';
import { useSyncStatus } from '../../stores/sync/syncStore';
import { space } from '../../theme/tokens';
import { useSyncTexts } from './useSyncTexts';

/** Stands above the files list, and is there only while sync has something to say. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { enabled, failure, unreadable } = useSyncStatus();
  const { count } = useSyncTexts();
  if (!enabled || !(count || failure || unreadable > 0)) return null;

  const trouble = failure ? t('sync.status.failed') : t('sync.banner.unreadable', { records: unreadable });
  const details = { label: t('sync.banner.details'), onPress: () => navigation.navigate('Sync') };
  return (
    <View style={styles.banner}>
      {count ? (
        <Notice tone="blue" icon="sync" text={`${t('sync.status.running')} · ${count}`} />
      ) : (
        <Notice icon="cloud-offline" text={trouble} action={details} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingTop: space.md },
});
