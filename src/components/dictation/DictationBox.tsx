import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useApp } from '../../stores/appCore';
import { finishDictation } from '../../stores/dictation/dictationStore';
import { radii, space, TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useInputBox } from '../form/Field';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { LiveDictation } from './useDictation';

/** More of the text behind the cursor would push the new words out of sight. */
const LETTERS_BEHIND_CURSOR = 60;

/** Stands in for a field's input while it is dictated into, so that typing and speech never race for its text. */
export function DictationBox({ place, text: { settled, unfinished, after } }: LiveDictation) {
  const { t } = useTranslation();
  const app = useApp();
  const theme = useTheme();
  const box = useInputBox({ focused: true });
  const scroller = useRef<ScrollView>(null);
  // Nobody touches the screen while speaking, and locking it would end the dictation.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={[box, styles.box]}>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        onContentSizeChange={() => scroller.current?.scrollToEnd()}
        style={styles.words}
      >
        <Text variant="input">
          {settled}
          <Text variant="input" ink="secondary">
            {unfinished}
          </Text>
          {after.length > LETTERS_BEHIND_CURSOR ? `${after.slice(0, LETTERS_BEHIND_CURSOR)}…` : after}
        </Text>
      </ScrollView>
      <View style={layout.row}>
        <Icon name="pulse" ink="red" size={16} />
        <Text variant="label" ink="red" style={layout.fill}>
          {t(`dictation.listening.${place}`)}
        </Text>
        <Touchable
          aria-label={t('dictation.stop')}
          onPress={() => finishDictation(app)}
          style={[layout.centred, styles.stop, { backgroundColor: theme.dangerFill }]}
        >
          {(finishing) =>
            finishing ? <ActivityIndicator color={theme.onBrand} /> : <Icon name="stop" ink="onBrand" />
          }
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  words: { flexGrow: 0, minHeight: 28, maxHeight: 180 },
  stop: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radii.pill },
});
