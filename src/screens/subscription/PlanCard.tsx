import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SubscriptionPlan } from '../../domain/subscriptionPlan';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface PlanCardProps {
  plan: SubscriptionPlan;
  chosen: boolean;
  disabled: boolean;
  onChoose(): void;
}

export function PlanCard({ plan: { period, price }, chosen, disabled, onChoose }: PlanCardProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const name = t(`subscription.plans.${period}.name`);
  const renewal = t(`subscription.plans.${period}.renewal`);
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${price}, ${renewal}`}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onChoose}
    >
      <Card style={[layout.row, styles.card, { borderColor: chosen ? theme.brand : theme.card }]}>
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          ink={chosen ? 'brand' : 'secondary'}
          size={24}
        />
        <View style={[layout.fill, layout.spread]}>
          <View>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" ink="secondary">
              {renewal}
            </Text>
          </View>
          <Text variant="strong">{price}</Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingVertical: space.md, borderWidth: 2 },
});
