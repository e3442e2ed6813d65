import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

/** Of the two plans together, so that nothing moves when they arrive. */
const PLANS_HEIGHT = 148;

export function NoPlansCard({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <Card aria-live="polite" style={[layout.centred, styles.card]}>
      {loading ? (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={theme.brand} />
      ) : (
        <IconTile icon="cloud-offline" tone="amber" />
      )}
      <Text ink={loading ? 'secondary' : 'text'} style={layout.centredText}>
        {t(loading ? 'subscription.paywall.loading' : 'subscription.outcome.unreachable')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: PLANS_HEIGHT, gap: space.sm },
});
