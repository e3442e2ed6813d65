import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Where a sheet's title already says it. A screen reader still hears it. */
  labelHidden?: boolean;
  /** Blocks saving, and says how to mend it. */
  error?: string;
  /** Does not block. */
  warning?: string;
  hint?: string;
}

/** The label above a control, and its message below. */
export function Field({
  label,
  labelHidden,
  error,
  warning,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text variant="label" ink="secondary">
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}

function FieldMessage({ error, warning, hint }: Omit<FieldProps, 'label'>) {
  if (error) return <ErrorText>{error}</ErrorText>;
  if (warning)
    return (
      <Text variant="caption" ink="amber" aria-live="polite">
        {warning}
      </Text>
    );
  return hint ? (
    <Text variant="caption" ink="secondary">
      {hint}
    </Text>
  ) : null;
}

/** Wide enough for a date and its icon at the usual text size. */
const CELL_WIDTH = 140;

/** Fields side by side, or one under the other where the screen is narrow or the text large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: CELL_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

/** The filled box that every input stands in. */
export function useInputBox({ error, focused }: { error?: string; focused?: boolean }): StyleProp<ViewStyle> {
  const theme = useTheme();
  return [
    styles.box,
    focused
      ? { backgroundColor: theme.card, borderColor: theme.brand }
      : { backgroundColor: theme.input, borderColor: theme.input },
    Boolean(error) && { borderColor: theme.tones.red.text },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    borderWidth: 1.5,
    borderRadius: radii.control,
    paddingHorizontal: space.md,
  },
});
