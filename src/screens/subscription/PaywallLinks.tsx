import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { useTheme } from '../../theme/useTheme';
import { PolicyLinks } from '../settings/PolicyLinks';

interface PaywallLinksProps {
  restoring: boolean;
  onRestore(): unknown;
}

export function PaywallLinks({ restoring, onRestore }: PaywallLinksProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View>
      <View style={[layout.row, layout.centred]}>
        {restoring && <ActivityIndicator aria-label={t('common.loading')} color={theme.brand} />}
        <View style={layout.shrink}>
          <LinkButton label={t('subscription.restore')} onPress={onRestore} />
        </View>
      </View>
      <PolicyLinks />
    </View>
  );
}
