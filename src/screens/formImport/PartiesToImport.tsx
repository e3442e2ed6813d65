import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import type { DisputeType } from '../../domain/caseFile';
import { hasBothSides } from '../../domain/party';
import { space } from '../../theme/tokens';
import { partyRow } from '../parties/partyRow';
import { useFoldedParties } from '../parties/useFoldedParties';
import { useFormUndo } from '../parties/useFormUndo';
import { representativesIn, withCorrected, type ImportedParty } from './importedParties';
import { ImportedPartySheet } from './ImportedPartySheet';
import type { PartyReview } from './reviewParty';

interface PartiesToImportProps {
  reviews: PartyReview[];
  type: DisputeType | null;
  onChange(change: (parties: ImportedParty[]) => ImportedParty[]): void;
}

export function PartiesToImport({ reviews, type, onChange }: PartiesToImportProps) {
  const { t } = useTranslation();
  const offerUndo = useFormUndo();
  const [editing, setEditing] = useState<ImportedParty | null>(null);
  const { shown, unfoldButton } = useFoldedParties(reviews, ({ remarks }) => remarks.length > 0);
  const parties = reviews.map(({ party }) => party);

  function keep(corrected: ImportedParty) {
    setEditing(null);
    onChange((all) => withCorrected(all, corrected));
  }

  function remove(removed: ImportedParty) {
    setEditing(null);
    onChange((all) => all.filter(({ place }) => place !== removed.place));
    offerUndo(t('parties.removed'), () =>
      onChange((all) => [...all, removed].sort((a, b) => a.place - b.place)),
    );
  }

  return (
    <>
      <SectionHeader title={t('parties.title')} />
      {!hasBothSides(parties) && <Notice text={t('formImport.party.sideMissing')} />}
      {parties.length > 0 && (
        <RowGroup>
          {shown.map((reviewed) => (
            <ReviewedParty
              key={reviewed.party.place}
              {...reviewed}
              onPress={() => setEditing(reviewed.party)}
            />
          ))}
          {unfoldButton}
        </RowGroup>
      )}
      {editing && (
        <ImportedPartySheet
          party={editing}
          type={type}
          inFile={representativesIn(parties)}
          onClose={keep}
          onRemove={() => remove(editing)}
        />
      )}
    </>
  );
}

function ReviewedParty({ party, remarks, onPress }: PartyReview & { onPress(): void }) {
  const { t } = useTranslation();
  const row = partyRow(party, party.representatives);
  const numbers = [party.idNumber, party.phones, party.email].filter(Boolean).join(' · ');
  return (
    <View>
      <ListRow
        {...row}
        title={party.name || t('formImport.party.unnamed')}
        subtitle={[row.subtitle, numbers, party.address].filter(Boolean).join('\n')}
        onPress={onPress}
      />
      {remarks.map(({ text, blocks }) => (
        <View key={text} style={styles.remark}>
          {blocks ? <Notice tone="red" icon="warning" text={text} /> : <Notice text={text} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { paddingBottom: space.md },
});
