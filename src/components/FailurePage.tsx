import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { EmptyState } from './EmptyState';

interface FailurePageProps {
  title: string;
  text: string;
  /** The ways out. */
  children: ReactNode;
}

/** Needs neither the database nor the navigator, since either may be what failed. */
export function FailurePage(props: FailurePageProps) {
  return (
    <ScrollView style={{ backgroundColor: useTheme().page }} contentContainerStyle={styles.page}>
      <EmptyState icon="alert-circle-outline" tone="red" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.page },
});
