import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { Party, PartyRole } from '../../../domain/party';

const SIDES = ['applicant', 'respondent'] as const;

interface MissingSidesSheetProps {
  parties: readonly Party[];
  onAdd(role: PartyRole): unknown;
  onClose(): void;
}

export function MissingSidesSheet({ parties, onAdd, onClose }: MissingSidesSheetProps) {
  const { t } = useTranslation();
  const footer = SIDES.filter((side) => !parties.some(({ role }) => role === side)).map((side, index) => (
    <Button
      key={side}
      variant={index === 0 ? 'primary' : 'tinted'}
      icon="person-add"
      label={t(`drafts.generate.add.${side}`)}
      onPress={() => onAdd(side)}
    />
  ));
  return (
    <Sheet title={t('drafts.generate.partiesMissing')} footer={footer} onClose={onClose}>
      <Text>{t('drafts.generate.needsBothSides')}</Text>
    </Sheet>
  );
}
