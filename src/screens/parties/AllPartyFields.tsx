import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { TextField } from '../../components/form/TextField';
import { SwitchRow } from '../../components/SwitchRow';
import { ContactFields } from './ContactFields';
import { IdentityFields, type IdentityFieldsProps } from './IdentityFields';
import type { TypedRepresentative } from './partyForm';
import { RepresentativeFields } from './RepresentativeFields';

interface AllPartyFieldsProps extends IdentityFieldsProps {
  inFile: TypedRepresentative[];
}

export function AllPartyFields({ form, type, autoFocus, inFile }: AllPartyFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <IdentityFields form={form} type={type} autoFocus={autoFocus} />
      <Card>
        <ContactFields form={form} />
      </Card>
      <RepresentativeFields form={form} inFile={inFile} />
      <Card>
        <Bound form={form} name="withholdingAgent">
          {(field) => (
            <SwitchRow
              {...field}
              title={t('parties.withholdingAgent')}
              subtitle={t('parties.withholdingHint')}
            />
          )}
        </Bound>
        <Bound form={form} name="note">
          {(field) => (
            <TextField {...field} multiline label={t('parties.note')} hint={t('parties.noteHint')} />
          )}
        </Bound>
      </Card>
    </>
  );
}
