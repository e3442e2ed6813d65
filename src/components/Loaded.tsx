import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeFailure } from '../stores/describeFailure';
import type { Loadable } from '../stores/useLiveQuery';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadedProps<T> {
  from: Loadable<T>;
  children(data: T): ReactNode;
}

/** The loading and failed states of anything that is read. */
export function Loaded<T>({ from, children }: LoadedProps<T>) {
  const { t } = useTranslation();
  const theme = useTheme();
  if (from.status === 'ready') return children(from.data);
  if (from.status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={theme.brand}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={t('common.couldNotOpen')}
      text={describeFailure(from.error)}
    >
      <Button label={t('common.retry')} onPress={from.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.section },
});
