import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { CaseFile } from '../../domain/caseFile';
import { formatDay } from '../../domain/day';
import { formatLira } from '../../domain/money';

export function FileSummary({ file }: { file: CaseFile }) {
  const { t } = useTranslation();
  const facts = [
    [t('files.editor.subject'), file.subject],
    [t('files.editor.claims'), file.claims.join('\n')],
    [t('files.editor.bureau'), file.bureau],
    [t('files.editor.mediationNo'), file.mediationNo],
    [t('files.editor.applicationDate'), file.applicationDate && formatDay(file.applicationDate)],
    [t('files.editor.agreedAmount'), file.agreedAmount === null ? '' : formatLira(file.agreedAmount)],
    [t('files.editor.suitCourt'), file.suitCourt],
    [t('files.editor.suitNo'), file.suitNo],
  ].filter(([, value]) => value);
  if (facts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('files.detail.summary')} />
      <Card>
        {facts.map(([label, value]) => (
          <View key={label}>
            <Text variant="caption" ink="secondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
