import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Finding } from '../../../documents/checks/finding';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import type { ShownDraft } from '../../../stores/drafts/shownDraft';
import { shownFields } from '../../../stores/drafts/shownFields';
import { useImportedVersion } from '../../../stores/drafts/useImportedVersion';
import { space } from '../../../theme/tokens';
import { FieldChips } from '../FieldChips';
import { FindingLine } from '../FindingLine';
import { ValueRows } from '../ValueRows';
import type { FillingActions } from '../values/useFilling';
import { SignersRow } from './SignersRow';
import { SigningEffect } from './SigningEffect';

export interface ReviewProps {
  draft: ShownDraft;
  actions: DraftActions;
  filling: FillingActions;
  revealClause(id: string): void;
}

interface GenerateSheetProps extends ReviewProps {
  onGenerate(): unknown;
  onClose(): void;
}

/** The last look before a document is generated. Nothing in it blocks. */
export function GenerateSheet({
  draft,
  actions,
  filling,
  revealClause,
  onGenerate,
  onClose,
}: GenerateSheetProps) {
  const { kind, document, rendered } = draft;
  const { t } = useTranslation();
  const imported = useImportedVersion(document.id);
  const signers = kind.signers?.(rendered);
  const warnings = draft.findings.filter(({ level }) => level === 'warning');
  const { unfilled } = rendered;

  const shortcomings = [
    warnings.length > 0 && t('drafts.generate.warningCount', { count: warnings.length }),
    unfilled.length > 0 && t('drafts.unfilledCount', { count: unfilled.length }),
  ].filter(Boolean);

  function goTo(clauseId: string) {
    onClose();
    revealClause(clauseId);
  }

  return (
    <Sheet
      title={t('drafts.generate.title')}
      subtitle={shortcomings.join(' · ') || t('drafts.generate.ready')}
      footer={
        <Button
          label={t(shortcomings.length > 0 ? 'drafts.generate.confirmAnyway' : 'drafts.generate.confirm')}
          onPress={onGenerate}
        />
      }
      onClose={onClose}
    >
      {imported && <Notice text={t('drafts.generate.importedEdits', { number: imported.label })} />}
      <ValueRows draft={draft} keys={kind.confirmedKeys} onPress={filling.ask}>
        {signers && <SignersRow draft={draft} signers={signers} actions={actions} />}
      </ValueRows>
      <SigningEffect draft={draft} />
      {warnings.length > 0 && (
        <>
          <SectionHeader title={t('drafts.generate.warnings')} />
          <RowGroup>
            {warnings.map((warning, index) => (
              <WarningRow key={index} warning={warning} onGoTo={goTo} />
            ))}
          </RowGroup>
        </>
      )}
      {unfilled.length > 0 && (
        <>
          <SectionHeader
            title={t('drafts.generate.unfilled')}
            action={{ label: t('drafts.fillInOrder'), onPress: filling.walk }}
          />
          <Card>
            <FieldChips fields={shownFields(draft, unfilled)} onPress={filling.ask} />
            <Text variant="caption" ink="secondary">
              {t('drafts.generate.unfilledHint')}
            </Text>
          </Card>
        </>
      )}
    </Sheet>
  );
}

function WarningRow({ warning, onGoTo }: { warning: Finding; onGoTo(clauseId: string): void }) {
  const { clauseId } = warning;
  const style = [layout.row, styles.warning];
  if (!clauseId) {
    return (
      <View style={style}>
        <FindingLine finding={warning} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onGoTo(clauseId)} style={style}>
      <FindingLine finding={warning} />
      <Icon name="chevron-forward" ink="secondary" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  warning: { paddingVertical: space.md },
});
