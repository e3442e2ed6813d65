import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TYPE_NAMES } from '../../content/names';
import type { FileDay } from '../../domain/agenda';
import { useStackNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/palettes';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface AgendaCardProps {
  about: FileDay;
  tone: Tone;
  /** The two lines at the left. */
  when: string[];
  /** Under the file's number. */
  detail: ReactNode;
  children?: ReactNode;
}

/** What a session and a deadline have in common on the calendar. A tap opens the file. */
export function AgendaCard({ about, tone, when: [upper, lower], detail, children }: AgendaCardProps) {
  const navigation = useStackNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('FileDetail', { fileId: about.fileId })}>
      <Card style={[styles.card, { borderLeftColor: useTheme().tones[tone].text }]}>
        <View style={layout.row}>
          <View style={styles.when}>
            <Text variant="rowTitle">{upper}</Text>
            <Text variant="caption" ink="secondary">
              {lower}
            </Text>
          </View>
          <View style={layout.fill}>
            <Text variant="rowTitle">
              {about.fileNo} · {TYPE_NAMES[about.type].short}
            </Text>
            {detail}
          </View>
          <Icon name="chevron-forward" ink="secondary" size={18} />
        </View>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, borderRadius: radii.control, borderLeftWidth: 4 },
  when: { minWidth: 52 },
});
