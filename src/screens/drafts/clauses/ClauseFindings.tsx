import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hairline } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Finding } from '../../../documents/checks/finding';
import { space, TOUCH_SIZE } from '../../../theme/tokens';
import { FindingLine } from '../FindingLine';

/** The foot of a clause's card. */
export function ClauseFindings({ findings }: { findings: readonly Finding[] }) {
  if (findings.length === 0) return null;
  return (
    <>
      <Hairline />
      {findings
        .filter(({ level }) => level !== 'note')
        .map((finding, index) => (
          <FindingLine key={index} finding={finding} />
        ))}
      <Notes notes={findings.filter(({ level }) => level === 'note')} />
    </>
  );
}

/** A mediator knows them after the first file, so they take one line until they are opened. */
function Notes({ notes }: { notes: readonly Finding[] }) {
  const [open, setOpen] = useState(false);
  if (notes.length === 0) return null;
  return (
    <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={[layout.row, styles.notes]}>
      <View style={[layout.fill, layout.stack]}>
        {(open ? notes : notes.slice(0, 1)).map((note, index) => (
          <FindingLine key={index} finding={note} numberOfLines={open ? undefined : 1} />
        ))}
      </View>
      {!open && notes.length > 1 && (
        <Text variant="label" ink="secondary">
          +{notes.length - 1}
        </Text>
      )}
      <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="secondary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notes: {
    alignItems: 'flex-start',
    minHeight: TOUCH_SIZE,
    paddingVertical: space.md,
    marginVertical: -space.md,
  },
});
