import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Bound } from '../../components/form/Bound';
import { DateField } from '../../components/form/DateField';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDayInFull } from '../../domain/day';
import { deadlineOf, statutoryPeriod } from '../../domain/deadline';
import { DeadlineDayNotice } from '../calendar/DeadlineDayNotice';
import type { FileFields } from './fileForm';

/** The statutory deadline as the dates are picked, or a voluntary file's own. */
export function DeadlineFields({ form }: { form: FileFields }) {
  const { t } = useTranslation();
  const [kind, type, subTopics, assignmentDate, extended, manualDeadline] = useWatch({
    control: form.control,
    name: ['kind', 'type', 'subTopics', 'assignmentDate', 'extended', 'manualDeadline'],
  });

  if (kind === 'voluntary') {
    return (
      <>
        <Bound form={form} name="manualDeadline">
          {(field) => (
            <DateField {...field} label={t('files.deadline.title')} onClear={() => field.onChange(null)} />
          )}
        </Bound>
        {manualDeadline && <DeadlineDayNotice deadline={manualDeadline} />}
      </>
    );
  }

  const deadline =
    type && assignmentDate && deadlineOf({ kind, type, subTopics, assignmentDate, extended, manualDeadline });
  if (!type || !deadline) return null;
  const { weeks, extensionWeeks } = statutoryPeriod({ type, subTopics });
  return (
    <>
      <View style={layout.spread}>
        <View style={[layout.row, layout.shrink]}>
          <Icon name="hourglass-outline" ink="brand" size={14} />
          <Text variant="label" ink="brand" aria-live="polite" style={layout.shrink}>
            {t('files.deadline.preview', {
              day: formatDayInFull(deadline),
              weeks: extended ? `${weeks} + ${extensionWeeks}` : weeks,
            })}
          </Text>
        </View>
        <Chip
          label={t('files.deadline.extend', { weeks: extensionWeeks })}
          selected={extended}
          onPress={() => form.setValue('extended', !extended)}
        />
      </View>
      <DeadlineDayNotice deadline={deadline} />
    </>
  );
}
