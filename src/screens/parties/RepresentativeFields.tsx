import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { FieldRow } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { optionsOf } from '../../components/options';
import { SectionHeader } from '../../components/SectionHeader';
import { REPRESENTATIVE_NAMES } from '../../content/names';
import { REPRESENTATIVE_KINDS, titledName } from '../../domain/party';
import { useApp } from '../../stores/appCore';
import { ContactFields } from './ContactFields';
import { blankTypedRepresentative, type PartyForm, type TypedRepresentative } from './partyForm';

const KIND_OPTIONS = optionsOf(REPRESENTATIVE_KINDS, (kind) => REPRESENTATIVE_NAMES[kind]);

export function RepresentativeFields({ form, inFile }: { form: PartyForm; inFile: TypedRepresentative[] }) {
  const { t } = useTranslation();
  const { random } = useApp().services;
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'representatives',
    keyName: 'key',
  });
  const ownIds = useWatch({
    control: form.control,
    name: 'representatives',
    compute: (own) => own.map(({ id }) => id),
  });
  const actingForOthers = inFile.filter(({ id }) => !ownIds.includes(id));

  return (
    <>
      <SectionHeader title={t('parties.representatives.title')} />
      {fields.map(({ key, name }, index) => (
        <RepresentativeCard
          key={key}
          form={form}
          index={index}
          isBlank={name === ''}
          onRemove={() => remove(index)}
        />
      ))}
      <RowGroup>
        {actingForOthers.map((representative) => (
          <ListRow
            key={representative.id}
            icon="link"
            tone="blue"
            trailing={null}
            title={titledName(representative)}
            subtitle={t('parties.representatives.pick')}
            onPress={() => append(representative)}
          />
        ))}
        <ListRow
          icon="add"
          trailing={null}
          title={t('parties.representatives.add')}
          onPress={() => append(blankTypedRepresentative(random.uuid()))}
        />
      </RowGroup>
    </>
  );
}

interface RepresentativeCardProps {
  form: PartyForm;
  index: number;
  isBlank: boolean;
  onRemove(): void;
}

function RepresentativeCard({ form, index, isBlank, onRemove }: RepresentativeCardProps) {
  const { t } = useTranslation();
  const path = `representatives.${index}` as const;
  const kind = useWatch({ control: form.control, name: `${path}.kind` });
  return (
    <Card>
      <Bound form={form} name={`${path}.kind`}>
        {(field) => (
          <SelectField {...field} label={t('parties.representatives.kind')} options={KIND_OPTIONS} />
        )}
      </Bound>
      <Bound form={form} name={`${path}.name`}>
        {(field) => (
          <TextField
            {...field}
            dictation
            autoFocus={isBlank}
            label={t('parties.representatives.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </Bound>
      {kind === 'lawyer' && (
        <FieldRow>
          <Bound form={form} name={`${path}.bar`}>
            {(field) => (
              <TextField {...field} label={t('parties.representatives.bar')} autoCapitalize="words" />
            )}
          </Bound>
          <Bound form={form} name={`${path}.barNo`}>
            {(field) => (
              <TextField {...field} label={t('parties.representatives.barNo')} keyboardType="number-pad" />
            )}
          </Bound>
        </FieldRow>
      )}
      <ContactFields form={form} representative={index} />
      <LinkButton ink="red" icon="close" label={t('parties.representatives.remove')} onPress={onRemove} />
    </Card>
  );
}
