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
import { CAPACITIES_BY_TYPE, SIGNER_CAPACITIES } from '../../domain/capacity';
import type { DisputeType } from '../../domain/caseFile';
import { ENTITY_TYPES, PARTY_ROLES, type EntityType, type PartyRole } from '../../domain/party';
import { CapacityField } from './CapacityField';
import { usuallyWithholds, type PartyForm } from './partyForm';

const ROLE_OPTIONS = optionsOf(PARTY_ROLES, (role) => ROLE_NAMES[role]);

export function IdentityFields({ form, type }: { form: PartyForm; type: DisputeType | null }) {
  const { t } = useTranslation();
  const [role, entityType, capacity] = useWatch({
    control: form.control,
    name: ['role', 'entityType', 'capacity'],
  });
  const capacities = role === 'signer' ? SIGNER_CAPACITIES : type && CAPACITIES_BY_TYPE[type];

  function chooseRole(chosen: PartyRole) {
    if (chosen === role) return;
    form.setValue('role', chosen);
    // The capacity was proposed for the other side, and clauses would give this party that side's duties.
    form.setValue('capacity', null);
  }

  function chooseEntityType(chosen: EntityType) {
    if (chosen === entityType) return;
    form.setValue('entityType', chosen);
    form.setValue('withholdingAgent', usuallyWithholds(chosen));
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
            label={t(`parties.name.${entityType}`)}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </Bound>
      <Bound form={form} name="idNumber">
        {(field) => <IdNumberField {...field} label={t(`parties.idNumber.${entityType}`)} />}
      </Bound>
    </Card>
  );
}
