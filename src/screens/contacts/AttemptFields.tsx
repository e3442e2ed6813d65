import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { TimeField } from '../../components/form/TimeField';
import { optionsOf, type Option } from '../../components/options';
import { CONTACT_MEANS, CONTACT_RESULTS, type ContactMeans } from '../../domain/contacts/contact';
import { usualTarget, type Person } from '../../domain/contacts/peopleOf';
import { EVERY_PARTY, type ContactForm } from './contactForm';
import { mannerOf } from './contactLooks';

interface AttemptFieldsProps {
  form: ContactForm;
  people: Person[];
  personOptions: Option<string>[];
}

export function AttemptFields({ form, people, personOptions }: AttemptFieldsProps) {
  const { t } = useTranslation();
  const [personId, means] = useWatch({ control: form.control, name: ['personId', 'means'] });

  /** One person's number must not stay in an attempt to reach another. */
  function proposeTarget(chosenId: string | null, chosenMeans: ContactMeans) {
    if (chosenId === personId && chosenMeans === means) return;
    const person = people.find(({ id }) => id === chosenId);
    form.setValue('target', person ? usualTarget(person, chosenMeans) : '');
  }

  return (
    <>
      <Card>
        <Bound form={form} name="personId">
          {(field) => (
            <SelectField
              {...field}
              label={t('contacts.editor.person')}
              hint={personId === EVERY_PARTY ? t('contacts.editor.everyPartyHint') : undefined}
              options={personOptions}
              onChange={(chosen) => {
                proposeTarget(chosen, means);
                field.onChange(chosen);
              }}
            />
          )}
        </Bound>
        <ChoiceField
          label={t('contacts.editor.means')}
          options={optionsOf(CONTACT_MEANS, (value) => t(`contacts.means.${value}`))}
          value={means}
          onChange={(chosen) => {
            proposeTarget(personId, chosen);
            form.setValue('means', chosen);
          }}
        />
        <Bound form={form} name="result">
          {(field) => (
            <ChoiceField
              {...field}
              label={t('contacts.editor.result')}
              hint={t('contacts.editor.resultHint')}
              options={optionsOf(CONTACT_RESULTS, (result) =>
                t(`contacts.results.${mannerOf(means)}.${result}`),
              )}
            />
          )}
        </Bound>
      </Card>
      <Card>
        <FieldRow>
          <Bound form={form} name="day">
            {(field) => <DateField {...field} label={t('sessions.day')} />}
          </Bound>
          <Bound form={form} name="time">
            {(field) => <TimeField {...field} label={t('sessions.time')} />}
          </Bound>
        </FieldRow>
        {personId !== EVERY_PARTY && (
          <Bound form={form} name="target">
            {(field) => (
              <TextField
                {...field}
                label={t('contacts.editor.target')}
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
          </Bound>
        )}
        <Bound form={form} name="remark">
          {(field) => (
            <TextField
              {...field}
              label={t('contacts.editor.remark')}
              hint={t('contacts.editor.remarkHint')}
            />
          )}
        </Bound>
      </Card>
    </>
  );
}
