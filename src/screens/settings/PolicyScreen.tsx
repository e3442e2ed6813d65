import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { POLICIES } from '../../content/policies';
import { formatDay } from '../../domain/day';
import type { ScreenProps } from '../../navigation/routes';

export function PolicyScreen({ route }: ScreenProps<'Policy'>) {
  const { t } = useTranslation();
  const { title, revisedOn, sections } = POLICIES[route.params.policy];
  return (
    <Screen title={title} subtitle={t('settings.revisedOn', { day: formatDay(revisedOn) })}>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <Text variant="strong" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
