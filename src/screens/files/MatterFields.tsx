import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bound } from '../../components/form/Bound';
import { MultiChoiceField } from '../../components/form/MultiChoiceField';
import { SelectField } from '../../components/form/SelectField';
import { subTopicsFor } from '../../content/templates/catalogue';
import type { DisputeType } from '../../domain/caseFile';
import type { FileFields } from './fileForm';
import { TYPE_OPTIONS } from './fileOptions';
import { MatterWarnings } from './MatterWarnings';

const SUB_TOPICS_SHOWN_AT_FIRST = 4;

/** What the file is about: its type and sub-topics. */
export function MatterFields({ form, typeHint }: { form: FileFields; typeHint?: string }) {
  const { t } = useTranslation();
  const [kind, type, subTopics] = useWatch({ control: form.control, name: ['kind', 'type', 'subTopics'] });

  function keepSubTopicsOf(chosen: DisputeType) {
    const offered = subTopicsFor(chosen).map(({ key }) => key);
    form.setValue(
      'subTopics',
      subTopics.filter((key) => offered.includes(key)),
    );
  }

  return (
    <>
      <Bound form={form} name="type">
        {(field) => (
          <SelectField
            {...field}
            label={t('files.editor.type')}
            hint={typeHint}
            options={TYPE_OPTIONS}
            onChange={(chosen) => {
              keepSubTopicsOf(chosen);
              field.onChange(chosen);
            }}
          />
        )}
      </Bound>
      {type && (
        <MultiChoiceField
          label={t('files.editor.subTopics')}
          options={subTopicsFor(type).map(({ key, name, shortName }) => ({
            value: key,
            label: shortName ?? name,
          }))}
          shownAtFirst={SUB_TOPICS_SHOWN_AT_FIRST}
          value={subTopics}
          onChange={(keys) => form.setValue('subTopics', keys)}
        />
      )}
      {type && <MatterWarnings kind={kind} type={type} subTopics={subTopics} />}
    </>
  );
}
