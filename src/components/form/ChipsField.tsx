import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../Chip';
import { layout } from '../layout';
import { LinkButton } from '../LinkButton';
import type { Option } from '../options';
import { Field, type FieldProps } from './Field';

export interface ChipOptions<T> extends FieldProps {
  options: readonly Option<T>[];
  /** The rest, unless chosen, wait behind "Tümü". */
  shownAtFirst?: number;
}

interface ChipsFieldProps<T> extends ChipOptions<T> {
  role: 'radio' | 'checkbox';
  isChosen(value: T): boolean;
  onPress(value: T): unknown;
}

export function ChipsField<T>({
  options,
  shownAtFirst = options.length,
  role,
  isChosen,
  onPress,
  ...field
}: ChipsFieldProps<T>) {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  return (
    <Field {...field}>
      <View style={layout.wrap}>
        {options.map(
          ({ value, label }, index) =>
            (showAll || index < shownAtFirst || isChosen(value)) && (
              <Chip
                key={index}
                role={role}
                label={label}
                selected={isChosen(value)}
                onPress={() => onPress(value)}
              />
            ),
        )}
        {shownAtFirst < options.length && (
          <LinkButton
            icon={showAll ? 'chevron-up' : 'chevron-down'}
            label={t(showAll ? 'common.fewer' : 'common.all')}
            onPress={() => setShowAll(!showAll)}
          />
        )}
      </View>
    </Field>
  );
}
