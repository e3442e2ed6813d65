import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { DOCUMENT_NAMES } from '../../content/names';
import { resultName } from '../../content/records/result';
import type { DocumentStep } from '../../documents/records/documentSteps';
import type { DocumentType } from '../../domain/caseDocument';
import type { Result } from '../../domain/caseFile';

const ICONS: Record<DocumentType, IconName> = {
  determinationRecord: 'person',
  informationRecord: 'people',
  invitationLetter: 'mail',
  firstSessionRecord: 'people',
  finalRecord: 'flag',
  agreement: 'document-text',
  receiptCoverLetter: 'receipt',
};

interface DocumentStepRowProps {
  step: DocumentStep;
  result: Result | null;
  hasDraft: boolean;
  outdated: boolean;
  onPress(): unknown;
}

export function DocumentStepRow({
  step: { docType, mark },
  result,
  hasDraft,
  outdated,
  onPress,
}: DocumentStepRowProps) {
  const { t } = useTranslation();
  const title =
    docType === 'firstSessionRecord' ? t('records.picker.firstSessionRecord') : DOCUMENT_NAMES[docType];

  function subtitle() {
    if (docType === 'finalRecord' && result) return resultName(result);
    if (mark === 'needless') return t('records.picker.needless');
    return t(hasDraft && mark !== 'done' ? 'records.picker.drafted' : `records.picker.purpose.${docType}`);
  }

  function trailing() {
    if (outdated) return <Pill tone="amber" label={t('records.letters.outdated')} />;
    if (mark === 'done') return <Pill tone="green" icon="checkmark" label={t('records.picker.done')} />;
    if (mark === 'next') return <Pill tone="blue" label={t('records.picker.next')} />;
    return <Icon name="chevron-forward" ink="secondary" size={18} />;
  }

  // Around the whole row, so that a tap on its pill opens it too.
  return (
    <Touchable onPress={onPress}>
      <ListRow
        icon={ICONS[docType]}
        tone={mark === 'needless' ? 'neutral' : 'brand'}
        title={title}
        subtitle={subtitle()}
        trailing={trailing()}
      />
    </Touchable>
  );
}
