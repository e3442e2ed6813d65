import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { RowTile } from './RowTile';
import { RowWords } from './RowWords';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => unknown;
  /** A pill or a control of its own, in place of the chevron. A wide one drops below the words. */
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, tone, onPress, trailing }: ListRowProps) {
  const content = (
    <>
      {icon && <RowTile icon={icon} tone={tone} />}
      <RowWords title={title} subtitle={subtitle} />
    </>
  );
  return (
    <View style={layout.wrap}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" ink="secondary" size={18} />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.md,
  },
  trailing: { paddingVertical: space.sm },
});
