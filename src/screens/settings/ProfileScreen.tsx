import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FieldRow } from '../../components/form/Field';
import { IdNumberField } from '../../components/form/IdNumberField';
import { MultiChoiceField } from '../../components/form/MultiChoiceField';
import * as rules from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { useEditorForm } from '../../components/form/useEditorForm';
import { LoadedScreen } from '../../components/LoadedScreen';
import { optionsOf } from '../../components/options';
import { SwitchRow } from '../../components/SwitchRow';
import { formatIban } from '../../domain/iban';
import { MEDIATOR_TITLES, withTitlesApart, type Profile } from '../../domain/profile';
import { i18n } from '../../i18n';
import { useStackNavigation } from '../../navigation/routes';
import { useApp } from '../../stores/appCore';
import { saveProfile, useProfile } from '../../stores/profile';
import { useUnsavedForm } from '../../stores/unsavedForms';
import { together } from '../../stores/useLiveQuery';

const FORM_KEY = 'profile';
const TITLE_OPTIONS = optionsOf(MEDIATOR_TITLES, String);

const profileSchema = z
  .object({
    name: rules.requiredLine(i18n.t('profile.nameRequired')),
    titles: z.array(z.enum(MEDIATOR_TITLES)),
    registryNo: rules.requiredLine(i18n.t('profile.registryNoRequired')),
    city: rules.line,
    idNumber: rules.idNumber,
    address: rules.address,
    phone: rules.line,
    email: rules.email,
    bank: rules.line,
    iban: rules.iban,
    publicServant: z.boolean(),
  })
  .transform((profile) => ({ ...profile, ...withTitlesApart(profile) }));

type TypedProfile = z.input<typeof profileSchema>;

export function ProfileScreen() {
  const { t } = useTranslation();
  const loaded = together(useProfile(), useUnsavedForm<TypedProfile>(FORM_KEY));
  return (
    <LoadedScreen title={t('profile.title')} from={loaded}>
      {([profile, unsaved]) => <ProfileEditor profile={profile} unsaved={unsaved} />}
    </LoadedScreen>
  );
}

function ProfileEditor({ profile, unsaved }: { profile: Profile; unsaved: Partial<TypedProfile> }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const form = useEditorForm({
    id: { formKey: FORM_KEY, fileId: null },
    schema: profileSchema,
    initial: { ...profile, iban: formatIban(profile.iban) },
    unsaved,
    isNew: false,
    save: (fields) => saveProfile(app, fields),
    onSaved: () => navigation.goBack(),
  });

  return (
    <EditorScreen form={form} title={t('profile.title')} subtitle={t('profile.subtitle')}>
      <Card>
        <Bound form={form} name="name">
          {(field) => (
            <TextField {...field} label={t('profile.name')} autoCapitalize="words" autoCorrect={false} />
          )}
        </Bound>
        <Bound form={form} name="titles">
          {(field) => <MultiChoiceField {...field} label={t('profile.titles')} options={TITLE_OPTIONS} />}
        </Bound>
        <FieldRow>
          <Bound form={form} name="registryNo">
            {(field) => <TextField {...field} label={t('profile.registryNo')} keyboardType="number-pad" />}
          </Bound>
          <Bound form={form} name="city">
            {(field) => (
              <TextField
                {...field}
                label={t('profile.city')}
                placeholder={t('profile.cityHint')}
                autoCapitalize="words"
              />
            )}
          </Bound>
        </FieldRow>
        <Bound form={form} name="idNumber">
          {(field) => <IdNumberField {...field} label={t('profile.idNumber')} />}
        </Bound>
      </Card>
      <Card>
        <Bound form={form} name="address">
          {(field) => (
            <TextField {...field} multiline dictation label={t('profile.address')} autoCapitalize="words" />
          )}
        </Bound>
        <Bound form={form} name="phone">
          {(field) => <TextField {...field} label={t('profile.phone')} keyboardType="phone-pad" />}
        </Bound>
        <Bound form={form} name="email">
          {(field) => (
            <TextField
              {...field}
              label={t('profile.email')}
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </Bound>
      </Card>
      <Card>
        <Bound form={form} name="bank">
          {(field) => <TextField {...field} label={t('profile.bank')} autoCapitalize="words" />}
        </Bound>
        <Bound form={form} name="iban">
          {(field) => (
            <TextField {...field} label={t('profile.iban')} autoCapitalize="characters" autoCorrect={false} />
          )}
        </Bound>
        <Bound form={form} name="publicServant">
          {(field) => (
            <SwitchRow
              {...field}
              title={t('profile.publicServant')}
              subtitle={t('profile.publicServantHint')}
            />
          )}
        </Bound>
      </Card>
    </EditorScreen>
  );
}
