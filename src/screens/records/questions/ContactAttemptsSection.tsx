import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { LinkButton } from '../../../components/LinkButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { placeholderOf } from '../../../content/templates/catalogue';
import { accountsIn } from '../../../documents/records/contactAttemptValues';
import { partiesIn } from '../../../documents/records/partyLists';
import type { Party } from '../../../domain/party';
import { contactAttemptEdit } from '../../../stores/records/answerEdits';
import { AutosavedField } from './AutosavedField';
import type { SectionProps } from './sectionProps';

export function ContactAttemptsSection({ record: { source, values, valueOf }, actions }: SectionProps) {
  const { t } = useTranslation();
  if (!values.contactAttempts) return null;

  const missing = partiesIn(valueOf('missingParties'), source.dossier.parties);
  const accounts = accountsIn(values.contactAttempts);
  const untold = missing.filter(({ id }) => !accounts.has(id));
  const lastTold = missing.findLast(({ id }) => accounts.has(id));
  const save = (parties: Party[], account = '') =>
    actions.edit((draft) =>
      contactAttemptEdit(
        draft,
        parties.map(({ id }) => id),
        account,
      ),
    );

  return (
    <>
      <SectionHeader title={t('records.attempts.title')} />
      <Card>
        {missing.map((party, index) => (
          <Fragment key={party.id}>
            <AutosavedField
              multiline
              label={party.name}
              hint={index === 0 ? placeholderOf('contactAttempts').hint : undefined}
              value={accounts.get(party.id) ?? ''}
              onSave={(account) => save([party], account)}
            />
            {party === lastTold && untold.length > 0 && (
              <LinkButton
                icon="copy-outline"
                label={t('records.attempts.copy')}
                onPress={() => save(untold, accounts.get(party.id))}
              />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
