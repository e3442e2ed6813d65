import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { Bound } from '../../components/form/Bound';
import { DateField } from '../../components/form/DateField';
import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';
import type { FileKind } from '../../domain/caseFile';
import type { FileForm } from './fileForm';

const FOLDED_FIELDS = [
  'bureau',
  'mediationNo',
  'applicationDate',
  'claims',
  'agreedAmount',
  'suitCourt',
  'suitNo',
] as const;

export function OptionalFileFields({ form, kind }: { form: FileForm; kind: FileKind }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return (
    <Disclosure
      title={t('files.editor.more')}
      subtitle={t('files.editor.moreHint')}
      needsAttention={FOLDED_FIELDS.some((name) => name in errors)}
    >
      {kind === 'precondition' && (
        <>
          <Bound form={form} name="bureau">
            {(field) => (
              <TextField
                {...field}
                label={t('files.editor.bureau')}
                hint={t('files.editor.bureauHint')}
                autoCapitalize="words"
              />
            )}
          </Bound>
          <Bound form={form} name="mediationNo">
            {(field) => (
              <TextField
                {...field}
                label={t('files.editor.mediationNo')}
                keyboardType="numbers-and-punctuation"
              />
            )}
          </Bound>
        </>
      )}
      <Bound form={form} name="applicationDate">
        {(field) => (
          <DateField
            {...field}
            label={t('files.editor.applicationDate')}
            onClear={() => field.onChange(null)}
          />
        )}
      </Bound>
      <Bound form={form} name="claims">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('files.editor.claims')}
            hint={t('files.editor.claimsHint')}
          />
        )}
      </Bound>
      <Bound form={form} name="agreedAmount">
        {(field) => <MoneyField {...field} label={t('files.editor.agreedAmount')} />}
      </Bound>
      <Bound form={form} name="suitCourt">
        {(field) => <TextField {...field} label={t('files.editor.suitCourt')} autoCapitalize="words" />}
      </Bound>
      <Bound form={form} name="suitNo">
        {(field) => (
          <TextField {...field} label={t('files.editor.suitNo')} keyboardType="numbers-and-punctuation" />
        )}
      </Bound>
    </Disclosure>
  );
}
