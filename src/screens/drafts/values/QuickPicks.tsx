import { Keyboard, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import type { QuickPick } from './picks';
import type { EntryProps } from './useEntryText';

export function QuickPicks({
  picks,
  entry,
  onChange,
}: Pick<EntryProps, 'entry' | 'onChange'> & { picks: QuickPick[] }) {
  function choose({ value }: QuickPick) {
    // A field shows new text only once it is no longer in use.
    Keyboard.dismiss();
    onChange(value);
  }

  if (picks.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {picks.map((pick) => (
        <Chip
          key={pick.value.text}
          role="radio"
          label={pick.label}
          selected={pick.value.text === entry.text}
          onPress={() => choose(pick)}
        />
      ))}
    </View>
  );
}
