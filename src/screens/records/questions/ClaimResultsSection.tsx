import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { optionsOf } from '../../../components/options';
import { SectionHeader } from '../../../components/SectionHeader';
import { Segmented } from '../../../components/Segmented';
import { capitalise } from '../../../domain/turkishText';
import { CLAIM_RESULTS, claimResultEdit, claimResultsOf } from '../../../stores/records/answerEdits';
import type { SectionProps } from './sectionProps';

export function ClaimResultsSection({ record, actions }: SectionProps) {
  const { t } = useTranslation();
  const results = record.source.outcome === 'partialAgreement' ? claimResultsOf(record.valueOf) : [];
  if (results.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('records.claims.title')} />
      <Card>
        {results.map(({ claim, result }) => (
          <Field key={claim} label={capitalise(claim)}>
            <Segmented
              label={claim}
              options={optionsOf(CLAIM_RESULTS, (option) => t(`records.claims.${option}`))}
              value={result}
              onChange={(chosen) =>
                actions.edit((draft) => claimResultEdit(draft, claim, chosen === result ? undefined : chosen))
              }
            />
          </Field>
        ))}
      </Card>
    </>
  );
}
