import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Hairline } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { placeholderOf } from '../../../content/templates/catalogue';
import { clausesUsing } from '../../../documents/draft/renderDraft';
import type { Question } from './useFilling';

/** An input, over its placeholder's hint and the number of clauses that it fills. */
export function InputCard({
  question: { key, draft },
  children,
}: {
  question: Question;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const count = clausesUsing(key, draft.rendered).length;
  const notes = [placeholderOf(key).hint, count > 1 && t('drafts.value.usedIn', { count })].filter(Boolean);
  return (
    <Card>
      {children}
      {notes.length > 0 && <Hairline />}
      {notes.map((note, index) => (
        <Text key={index} variant="caption" ink="secondary">
          {note}
        </Text>
      ))}
    </Card>
  );
}
