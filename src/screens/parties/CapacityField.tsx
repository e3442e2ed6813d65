import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/Field';
import { optionsOf } from '../../components/options';
import type { Capacity } from '../../domain/capacity';
import { capitalise } from '../../domain/turkishText';

const SHOWN_AT_FIRST = 2;

interface CapacityFieldProps extends FieldProps {
  capacities: readonly Capacity[];
  value: Capacity | null;
  onChange(capacity: Capacity): void;
}

export function CapacityField({ capacities, ...field }: CapacityFieldProps) {
  return <ChoiceField {...field} options={optionsOf(capacities, capitalise)} shownAtFirst={SHOWN_AT_FIRST} />;
}
