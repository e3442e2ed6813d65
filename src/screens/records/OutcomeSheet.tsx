import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/form/SelectField';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { optionsOf } from '../../components/options';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { OUTCOME_NAMES } from '../../content/names';
import { OUTCOMES_BY_KIND } from '../../content/records/documentSets';
import type { CaseFile, Outcome } from '../../domain/caseFile';
import { OUTCOME_LOOKS } from './outcomeLooks';

interface OutcomeSheetProps {
  file: CaseFile;
  initial: Outcome | null;
  onChoose(outcome: Outcome): unknown;
  onClose(): void;
}

export function OutcomeSheet({ file, initial, onChoose, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();
  const outcomes = OUTCOMES_BY_KIND[file.kind];
  const [outcome, setOutcome] = useState(outcomes.find((candidate) => candidate === initial) ?? null);
  const [submitted, setSubmitted] = useState(false);

  return (
    <Sheet
      title={t('records.outcome.question')}
      footer={
        <Button
          label={t('records.goOn')}
          onPress={() => (outcome ? onChoose(outcome) : setSubmitted(true))}
        />
      }
      onClose={onClose}
    >
      <Card>
        <SelectField<Outcome>
          label={t('records.outcome.label')}
          error={submitted && !outcome ? t('records.outcome.required') : undefined}
          options={optionsOf(outcomes, (option) => OUTCOME_NAMES[option])}
          value={outcome}
          onChange={setOutcome}
        />
        {outcome && (
          <View style={[layout.row, layout.stack]}>
            <IconTile {...OUTCOME_LOOKS[outcome]} />
            <Text variant="caption" ink="secondary" style={layout.fill}>
              {t(`records.outcome.meaning.${outcome}`)}
            </Text>
          </View>
        )}
      </Card>
      {file.ending && <Notice tone="blue" icon="information-circle" text={t('records.outcome.replaces')} />}
    </Sheet>
  );
}
