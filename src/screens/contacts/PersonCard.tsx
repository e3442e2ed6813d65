import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Hairline } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { isLandline, spacedPhone } from '../../domain/contacts/dialling';
import type { Person } from '../../domain/contacts/peopleOf';
import type { Approach } from '../../stores/contacts/reachOut';
import { space } from '../../theme/tokens';
import { MEANS_ICONS } from './contactLooks';

interface PersonCardProps {
  person: Person;
  isInvited: boolean;
  onApproach(approach: Approach): unknown;
  onLogByHand(): void;
}

/** Every way in which one party or representative can be reached. */
export function PersonCard({ person, isInvited, onApproach, onLogByHand }: PersonCardProps) {
  const { t } = useTranslation();
  const { name, phones, email } = person;

  const targetRow = (target: string, ways: readonly ('call' | 'sms' | 'email')[]) => (
    <View key={target} style={layout.row}>
      <View style={layout.fill}>
        <Text selectable>{spacedPhone(target)}</Text>
      </View>
      {ways.map((means) => (
        <IconButton
          key={means}
          tone="brand"
          icon={MEANS_ICONS[means]}
          label={t(`contacts.${means}`, { target })}
          onPress={() => onApproach({ person, means, target })}
        />
      ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      <Text variant="rowTitle" role="heading">
        {name}
      </Text>
      {phones.map((phone) => targetRow(phone, isLandline(phone) ? ['call'] : ['sms', 'call']))}
      {email !== '' && targetRow(email, ['email'])}
      {phones.length === 0 && email === '' && (
        <Text variant="caption" ink="secondary">
          {t('contacts.noDetails')}
        </Text>
      )}
      <View>
        <Hairline />
        <View style={layout.spread}>
          {isInvited && (
            <LinkButton
              icon="share-outline"
              label={t('contacts.share')}
              onPress={() => onApproach({ person, means: 'messageApp', target: '' })}
            />
          )}
          <LinkButton icon="add" label={t('contacts.log.add')} onPress={onLogByHand} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.xs },
});
