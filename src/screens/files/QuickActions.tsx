import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';

const ACTIONS = [
  { screen: 'DocumentPicker', icon: 'document-text', label: 'files.detail.newDocument' },
  { screen: 'PartyEditor', icon: 'person-add', label: 'parties.add' },
  { screen: 'SessionEditor', icon: 'calendar', label: 'sessions.add' },
  { screen: 'FileFee', icon: 'calculator', label: 'files.detail.fee' },
] as const;

export function QuickActions({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ screen, icon, label }) => (
        <Touchable
          key={screen}
          aria-label={t(label)}
          onPress={() => navigation.navigate(screen, { fileId })}
          style={styles.action}
        >
          <IconTile icon={icon} size={48} />
          <Text variant="small" maxFontSizeMultiplier={1.4} style={layout.centredText}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 2 },
});
