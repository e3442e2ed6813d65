import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, shadows, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, { backgroundColor: useTheme().card }, style]} {...rest} />;
}

export function Hairline() {
  return <View style={[styles.hairline, { backgroundColor: useTheme().hairline }]} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: space.lg, gap: space.md, boxShadow: shadows.card },
  group: { paddingVertical: space.xs, gap: 0 },
  hairline: { height: 1 },
});
