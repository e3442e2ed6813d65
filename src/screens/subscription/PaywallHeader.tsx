import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientHeader } from '../../components/GradientHeader';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../navigation/routes';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const BENEFITS = ['documents', 'clauses', 'formats'] as const;

export function PaywallHeader({ compact }: { compact: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const accent = { backgroundColor: useTheme().accent };
  const close = (
    <IconButton icon="close" tone="onBrand" label={t('common.close')} onPress={() => navigation.goBack()} />
  );
  const emblemAndClose = (
    <View style={styles.toolbar}>
      <View style={[layout.centred, styles.emblem, accent]}>
        <Icon name="document-text" ink="onAccent" size={32} />
      </View>
      {close}
    </View>
  );

  return (
    <GradientHeader
      title={t('subscription.name')}
      toolbar={!compact && emblemAndClose}
      actions={compact && close}
    >
      <Text ink="onBrandSecondary">{t('subscription.paywall.promise')}</Text>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={[layout.row, layout.stack]}>
            <View style={[layout.centred, styles.tick, accent]}>
              <Icon name="checkmark" ink="onAccent" size={14} />
            </View>
            <Text ink="onBrand" style={layout.fill}>
              {t(`subscription.paywall.benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  toolbar: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  emblem: { width: 64, height: 64, marginTop: space.sm, borderRadius: radii.card },
  benefits: { gap: space.sm, paddingVertical: space.xs },
  tick: { width: 20, height: 20, borderRadius: radii.pill },
});
