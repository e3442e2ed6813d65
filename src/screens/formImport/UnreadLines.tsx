import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';

const SHOWN_AT_FIRST = 5;
/** A whole annex can be pasted along with the form. */
const SHOWN_A_TAP = 100;

export function UnreadLines({ lines }: { lines: readonly string[] }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  if (lines.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('formImport.review.unread')} />
      <Card>
        <Notice text={t('formImport.review.unreadHint')} />
        {lines.slice(0, shownCount).map((line, index) => (
          <Text key={index} variant="caption" selectable>
            {line}
          </Text>
        ))}
        {shownCount < lines.length && (
          <LinkButton
            icon="chevron-down"
            label={t('formImport.review.moreLines', { number: lines.length - shownCount })}
            onPress={() => setShownCount(shownCount + SHOWN_A_TAP)}
          />
        )}
      </Card>
    </>
  );
}
