import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { RowWords } from './RowWords';
import { Touchable } from './Touchable';

interface DisclosureProps {
  title: string;
  subtitle?: string;
  /** Opens it, so that an error inside is never hidden. */
  needsAttention?: boolean;
  children: ReactNode;
}

/** A card that keeps rare inputs folded away. */
export function Disclosure({ title, subtitle, needsAttention = false, children }: DisclosureProps) {
  const [open, setOpen] = useState(false);
  if (needsAttention && !open) setOpen(true);
  return (
    <Card>
      <Touchable
        aria-label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[layout.row, styles.handle]}
      >
        <RowWords title={title} subtitle={subtitle} />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="secondary" />
      </Touchable>
      {open && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: { minHeight: TOUCH_SIZE },
});
