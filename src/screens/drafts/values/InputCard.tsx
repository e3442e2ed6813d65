import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Hairline } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { placeholderOf } from '../../../content/templates/catalogue';
import { clausesUsing } from '../../../documents/draft/renderDraft';
import type { Question } from './useFilling';

/** An input, with its placeholder's hint and the number of clauses that it fills. */
export function InputCard({
  question: { key, draft },
  children,
}: {
  question: Question;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const count = clausesUsing(key, draft.rendered).length;
  const { hint } = placeholderOf(key);
  return (
    <Card>
      {hint && (
        <Text variant="caption" ink="secondary">
          {hint}
        </Text>
      )}
      {children}
      {count > 1 && (
        <>
          <Hairline />
          <Text variant="caption" ink="secondary">
            {t('drafts.value.usedIn', { count })}
          </Text>
        </>
      )}
    </Card>
  );
}
