import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { LinkButton } from '../../../components/LinkButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDayMonth } from '../../../domain/day';
import { dateValue } from '../../../domain/value';
import { valueEdit } from '../../../stores/drafts/edits';
import { AddSessionRow } from '../AddSessionRow';
import { MeetingCard } from './MeetingCard';
import type { SectionProps } from './sectionProps';

export function MeetingsSection({ record: { type, meetings, source }, actions }: SectionProps) {
  const { dossier } = source;
  const { t } = useTranslation();
  const isFinal = type === 'finalRecord';
  const upcoming =
    isFinal && dossier.sessions.find((planned) => !meetings.some(({ session }) => session === planned));
  if (meetings.length === 0 && !isFinal) return null;

  return (
    <>
      <SectionHeader
        title={t(
          type === 'invitationLetter' || meetings.length === 0
            ? 'records.meeting.title'
            : 'records.meeting.attendance',
        )}
      />
      {meetings.map((meeting) => (
        <MeetingCard key={meeting.session?.id ?? 'none'} meeting={meeting} dossier={dossier} />
      ))}
      {meetings.length === 0 && (
        <RowGroup>
          <AddSessionRow needed={false} fileId={dossier.file.id} />
        </RowGroup>
      )}
      {upcoming && (
        <LinkButton
          icon="calendar-outline"
          label={t('records.meeting.prepareFor', { day: formatDayMonth(upcoming.day) })}
          onPress={() => actions.edit((draft) => valueEdit(draft, 'recordDate', dateValue(upcoming.day)))}
        />
      )}
    </>
  );
}
