import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { canBePrecondition, chosenSubTopics, conflictsIn } from '../../content/templates/catalogue';
import type { CaseFile } from '../../domain/caseFile';
import { joinWithAnd } from '../../domain/turkishText';

export function MatterWarnings(matter: Pick<CaseFile, 'kind' | 'type' | 'subTopics'>) {
  const { t } = useTranslation();
  const warnings: string[] = conflictsIn(matter).map(([first, second]) =>
    t('files.editor.conflict', { first: first.name, second: second.name }),
  );

  if (matter.kind === 'precondition') {
    const voluntaryOnly = chosenSubTopics(matter)
      .filter((subTopic) => subTopic.voluntaryOnly)
      .map(({ name }) => name);
    if (!canBePrecondition(matter.type)) warnings.push(t('files.editor.typeNotPrecondition'));
    else if (voluntaryOnly.length > 0)
      warnings.push(t('files.editor.subTopicNotPrecondition', { names: joinWithAnd(voluntaryOnly) }));
  }
  return warnings.map((text) => <Notice key={text} text={text} />);
}
