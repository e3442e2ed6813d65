import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { RowWords } from './RowWords';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => unknown;
  /** A pill or a control of its own, in place of the chevron. */
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, tone, onPress, trailing }: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowWords title={title} subtitle={subtitle} />
    </>
  );
  return (
    <View style={layout.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
          {trailing === undefined && <Icon name="chevron-forward" ink="secondary" size={18} />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.md,
  },
});
