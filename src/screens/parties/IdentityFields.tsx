import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Bound } from '../../components/form/Bound';
import { ChoiceField } from '../../components/form/ChoiceField';
import { IdNumberField } from '../../components/form/IdNumberField';
import { TextField } from '../../components/form/TextField';
import { optionsOf } from '../../components/options';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { ROLE_NAMES } from '../../content/names';
import { proposeEntityType } from '../../domain/applicationForm/proposeEntityType';
import { CAPACITIES_BY_TYPE, counterpartOf, SIGNER_CAPACITIES } from '../../domain/capacity';
import type { DisputeType } from '../../domain/caseFile';
import { ENTITY_TYPES, PARTY_ROLES, type EntityType, type PartyRole } from '../../domain/party';
import { CapacityField } from './CapacityField';
import { usuallyWithholds, type PartyForm } from './partyForm';

const ROLE_OPTIONS = optionsOf(PARTY_ROLES, (role) => ROLE_NAMES[role]);

export interface IdentityFieldsProps {
  form: PartyForm;
  /** Null while an imported file's type is still to be chosen. */
  type: DisputeType | null;
  autoFocus?: boolean;
}

export function IdentityFields({ form, type, autoFocus }: IdentityFieldsProps) {
  const { t } = useTranslation();
  const [role, entityType, capacity] = useWatch({
    control: form.control,
    name: ['role', 'entityType', 'capacity'],
  });
  const capacities = role === 'signer' ? SIGNER_CAPACITIES : type && CAPACITIES_BY_TYPE[type];
  const proposedType = useRef<EntityType | null>('person');

  function chooseRole(chosen: PartyRole) {
    if (chosen === role) return;
    form.setValue('role', chosen);
    const fitsBothSides = capacity && type && counterpartOf(capacity, type) === capacity;
    // The capacity was proposed for the other side, and clauses would give this party that side's duties.
    if (chosen === 'signer' || !fitsBothSides) form.setValue('capacity', null);
  }

  function setEntityType(next: EntityType) {
    if (next === form.getValues('entityType')) return;
    form.setValue('entityType', next);
    form.setValue('withholdingAgent', usuallyWithholds(next));
  }

  function chooseEntityType(chosen: EntityType) {
    proposedType.current = null;
    setEntityType(chosen);
  }

  /** A company left as a person would sign for itself and withhold no tax. A type set by other means stays. */
  function proposeTypeFor(name: string) {
    if (form.getValues('entityType') !== proposedType.current) return;
    proposedType.current = proposeEntityType(name, '', false);
    setEntityType(proposedType.current);
  }

  return (
    <Card>
      <Segmented label={t('parties.role')} options={ROLE_OPTIONS} value={role} onChange={chooseRole} />
      {role === 'signer' && (
        <Text variant="caption" ink="secondary">
          {t('parties.signerHint')}
        </Text>
      )}
      {capacities && (
        <CapacityField
          label={t('parties.capacity')}
          capacities={capacities}
          value={capacity}
          onChange={(chosen) => form.setValue('capacity', chosen)}
        />
      )}
      <ChoiceField
        label={t('parties.entityType')}
        options={optionsOf(ENTITY_TYPES, (value) => t(`parties.entityTypes.${value}`))}
        value={entityType}
        onChange={chooseEntityType}
      />
      <Bound form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            dictation
            autoFocus={autoFocus}
            label={t(`parties.name.${entityType}`)}
            autoCapitalize="words"
            autoCorrect={false}
            onChange={(name) => {
              proposeTypeFor(name);
              field.onChange(name);
            }}
          />
        )}
      </Bound>
      <Bound form={form} name="idNumber">
        {(field) => <IdNumberField {...field} label={t(`parties.idNumber.${entityType}`)} />}
      </Bound>
    </Card>
  );
}
