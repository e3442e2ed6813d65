import { StyleSheet, View } from 'react-native';
import { urgencyOf } from '../../domain/deadline';
import { inkColor, type Ink, type Tone } from '../../theme/palettes';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const MARK_SIZE = 6;

export function deadlineTone(daysLeft: number): Tone {
  return urgencyOf(daysLeft) ?? 'neutral';
}

interface DayMarkProps {
  /** A session is a dot and a deadline a diamond, so that colour does not carry the meaning alone. */
  of: 'session' | 'deadline';
  ink: Ink;
}

export function DayMark({ of, ink }: DayMarkProps) {
  return <View style={[styles.mark, styles[of], { backgroundColor: inkColor(useTheme(), ink) }]} />;
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  session: { borderRadius: radii.pill },
  deadline: { transform: [{ rotate: '45deg' }] },
});
