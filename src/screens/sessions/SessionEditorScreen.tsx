import { useState } from 'react';
import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { DateField } from '../../components/form/DateField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FieldRow } from '../../components/form/Field';
import * as rules from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import { optionsOf } from '../../components/options';
import { Segmented } from '../../components/Segmented';
import { SESSION_MODE_NAMES } from '../../content/names';
import { BLANK_SESSION } from '../../domain/blankRows';
import type { Dossier } from '../../domain/dossier';
import { SESSION_MODES, type SessionMode } from '../../domain/session';
import { useStackNavigation, type ScreenProps, type StackRoutes } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { useToday } from '../../stores/nowStore';
import { removeSession, saveSession } from '../../stores/sessionActions';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { useDossier } from '../../stores/useDossier';
import { together } from '../../stores/useLiveQuery';
import { SessionWarnings } from '../calendar/SessionWarnings';

const MINUTES_IN_A_DAY = 1440;
const USUAL_TIME = '10:00';
const MODE_OPTIONS = optionsOf(SESSION_MODES, (mode) => SESSION_MODE_NAMES[mode]);

const sessionSchema = z.object({
  day: z.string(),
  time: z.string(),
  durationMin: rules.wholeNumber(1, MINUTES_IN_A_DAY),
  mode: z.enum(SESSION_MODES),
  place: rules.address,
  note: rules.paragraphs,
});

type TypedSession = z.input<typeof sessionSchema>;

export function SessionEditorScreen({ route: { params } }: ScreenProps<'SessionEditor'>) {
  const { t } = useTranslation();
  const formKey = `session/${params.fileId}/${params.sessionId ?? params.day ?? 'new'}`;
  const loaded = together(useDossier(params.fileId), useUnsavedForm<TypedSession>(formKey));
  return (
    <LoadedScreen title={t('sessions.one')} from={loaded}>
      {([dossier, unsaved]) => (
        <SessionEditor {...params} dossier={dossier} formKey={formKey} unsaved={unsaved} />
      )}
    </LoadedScreen>
  );
}

type SessionEditorProps = StackRoutes['SessionEditor'] & {
  dossier: Dossier;
  formKey: string;
  unsaved: Partial<TypedSession>;
};

function SessionEditor({ fileId, sessionId, day, dossier, formKey, unsaved }: SessionEditorProps) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const today = useToday();
  const [id] = useState(() => sessionId ?? app.services.random.uuid());
  const office = dossier.profile.address;
  const session = dossier.sessions.find((candidate) => candidate.id === sessionId);
  const start = session ?? { ...BLANK_SESSION, day: day ?? today, time: USUAL_TIME, place: office };

  const form = useEditorForm({
    id: { formKey, fileId },
    schema: sessionSchema,
    initial: { ...start, durationMin: String(start.durationMin) },
    unsaved,
    isNew: !session,
    save: (fields) => saveSession(app, { ...fields, id, fileId }),
    onSaved: () => navigation.goBack(),
  });

  /** An invitation to a teleconference must not send the parties to the office. */
  function dropOfficeIfRemote(mode: SessionMode) {
    if (mode === 'remote' && form.getValues('place') === office) form.setValue('place', '');
  }

  return (
    <EditorScreen
      form={form}
      title={t(sessionId ? 'sessions.edit' : 'sessions.new')}
      subtitle={dossier.file.fileNo}
      removal={session && { label: t('sessions.remove'), onPress: () => removeSession(app, id) }}
    >
      <Card>
        <FieldRow>
          <Bound form={form} name="day">
            {(field) => <DateField {...field} label={t('sessions.day')} />}
          </Bound>
          <Bound form={form} name="time">
            {(field) => <TimeField {...field} label={t('sessions.time')} />}
          </Bound>
        </FieldRow>
        <Bound form={form} name="durationMin">
          {(field) => (
            <TextField
              {...field}
              label={t('sessions.duration')}
              suffix={t('sessions.minuteUnit')}
              keyboardType="number-pad"
            />
          )}
        </Bound>
      </Card>
      <Watch
        control={form.control}
        name={['day', 'time', 'durationMin']}
        render={([day, time, minutes]) => (
          <SessionWarnings
            file={dossier.file}
            sessionId={id}
            slot={{ day, time, durationMin: Number(minutes) }}
          />
        )}
      />
      <Card>
        <Bound form={form} name="mode">
          {(field) => (
            <Segmented
              label={t('sessions.mode')}
              options={MODE_OPTIONS}
              value={field.value}
              onChange={(mode) => {
                dropOfficeIfRemote(mode);
                field.onChange(mode);
              }}
            />
          )}
        </Bound>
        <Bound form={form} name="place">
          {(field) => <TextField {...field} multiline dictation label={t('sessions.place')} />}
        </Bound>
      </Card>
      <Card>
        <Bound form={form} name="note">
          {(field) => (
            <TextField
              {...field}
              multiline
              dictation
              label={t('sessions.note')}
              hint={t('sessions.noteHint')}
            />
          )}
        </Bound>
      </Card>
    </EditorScreen>
  );
}
