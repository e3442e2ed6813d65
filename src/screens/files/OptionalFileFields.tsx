import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { Bound } from '../../components/form/Bound';
import { MoneyField } from '../../components/form/MoneyField';
import { TextField } from '../../components/form/TextField';
import type { FileKind } from '../../domain/caseFile';
import { BureauField } from './BureauField';
import { FileField } from './FileField';
import type { FileFields } from './fileForm';

const FOLDED_FIELDS = [
  'bureau',
  'mediationNo',
  'applicationDate',
  'claims',
  'agreedAmount',
  'suitCourt',
  'suitNo',
] as const;

export function OptionalFileFields({ form, kind }: { form: FileFields; kind: FileKind }) {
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
          <BureauField form={form} />
          <FileField form={form} name="mediationNo" />
        </>
      )}
      <FileField form={form} name="applicationDate" />
      <FileField form={form} name="claims" />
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
