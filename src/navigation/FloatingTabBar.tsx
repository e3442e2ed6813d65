import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon } from '../components/Icon';
import { layout } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radii, shadows, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { TabRoutes } from './routes';

const ICONS = { Files: 'folder', Calendar: 'calendar', Fees: 'calculator', Settings: 'settings' } as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const keyboardIsUp = useKeyboardState(({ isVisible }) => isVisible);
  if (keyboardIsUp) return null;

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}
    >
      <View role="tablist" style={[styles.bar, { backgroundColor: theme.card, borderColor: theme.hairline }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const selected = index === state.index;
          const ink = selected ? 'brand' : 'secondary';
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[
                layout.centred,
                styles.tab,
                selected && { backgroundColor: theme.tones.brand.background },
              ]}
            >
              <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} ink={ink} size={22} />
              <Text variant="small" ink={ink} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', bottom: 0, left: space.lg, right: space.lg },
  bar: {
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, minHeight: 56, borderRadius: radii.sheet, overflow: 'hidden' },
});
