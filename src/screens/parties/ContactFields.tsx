import { useTranslation } from 'react-i18next';
import { Bound } from '../../components/form/Bound';
import { TextField } from '../../components/form/TextField';
import type { PartyForm } from './partyForm';

/** The party's own address, phones and e-mail, or those of its representative at this index. */
export function ContactFields({ form, representative }: { form: PartyForm; representative?: number }) {
  const { t } = useTranslation();
  const path = representative === undefined ? '' : (`representatives.${representative}.` as const);
  const labels = representative === undefined ? 'parties' : 'parties.representatives';
  return (
    <>
      <Bound form={form} name={`${path}address`}>
        {(field) => (
          <TextField {...field} multiline dictation label={t(`${labels}.address`)} autoCapitalize="words" />
        )}
      </Bound>
      <Bound form={form} name={`${path}phones`}>
        {(field) => (
          <TextField
            {...field}
            label={t(`${labels}.phones`)}
            hint={t('parties.phonesHint')}
            keyboardType="phone-pad"
          />
        )}
      </Bound>
      <Bound form={form} name={`${path}email`}>
        {(field) => (
          <TextField
            {...field}
            label={t(`${labels}.email`)}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Bound>
    </>
  );
}
