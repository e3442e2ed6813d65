import { StyleSheet, View } from 'react-native';
import type { Alignment, Paragraph, Run } from '../../../documents/documentBody';
import { PaperText } from './PaperText';
import type { Room } from './room';
import { splitAtTabs, type Stretch } from './splitAtTabs';
import { tabColumnWidths } from './tabColumnWidths';
import { textWidth } from './textWidth';

/** In the document's points. At full height, empty lines would push most of a page off the screen. */
const EMPTY_LINE_HEIGHT = 8;
const COLUMN_GAP = 3;
/** The most of a line that an indent may take from text which needs the room. */
const DEEPEST_INDENT = 0.4;
const ESTIMATE_MARGIN = 1.05;

export function PaperParagraph({ paragraph, width, scale }: Room & { paragraph: Paragraph }) {
  const { align = 'left', leftIndent = 0 } = paragraph;
  const stretches = splitAtTabs(paragraph);
  const [first] = stretches;
  if (!first) return <View style={{ height: EMPTY_LINE_HEIGHT * scale.text }} />;

  const paddingLeft = Math.min(Math.max(leftIndent, 0) * scale.across, width * DEEPEST_INDENT);
  const room = { width: width - paddingLeft, scale };
  return (
    <View style={{ paddingLeft }}>
      {stretches.length > 1 ? (
        <TabbedLine stretches={stretches} {...room} />
      ) : (
        <FlowingText stretch={first} align={align} {...room} />
      )}
    </View>
  );
}

function FlowingText({
  stretch: { start, runs },
  align,
  width,
  scale,
}: Room & { stretch: Stretch; align: Alignment }) {
  const spare = width - textWidth(runs) * scale.text * ESTIMATE_MARGIN;
  const indent = Math.min(start * scale.across, Math.max(spare, width * DEEPEST_INDENT));
  return (
    <PaperText
      runs={runs}
      scale={scale}
      width={width - indent}
      firstLineIndent={indent}
      style={{ textAlign: align }}
    />
  );
}

function TabbedLine({ stretches, width, scale }: Room & { stretches: Stretch[] }) {
  const widths = tabColumnWidths(
    stretches.map(({ start }) => start * scale.text),
    width,
  );
  return (
    <View accessible style={styles.line}>
      {stretches.map(({ runs }, index) => (
        <TabColumn key={index} runs={runs} width={widths[index] ?? 0} scale={scale} />
      ))}
    </View>
  );
}

/** A colon that opens the column stands apart, so that a long value wraps under its own first word. */
function TabColumn({ runs, ...room }: Room & { runs: Run[] }) {
  const [first, ...rest] = runs;
  const hasColon = first?.text.startsWith(': ');
  const value = first && hasColon ? [{ ...first, text: first.text.slice(2) }, ...rest] : runs;
  return (
    <View style={[styles.column, { width: room.width }]}>
      {hasColon && <PaperText runs={[{ ...first, text: ':' }]} {...room} />}
      <PaperText runs={value} {...room} style={styles.value} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'flex-end' },
  value: { flex: 1, minWidth: 0 },
  column: { flexDirection: 'row', gap: COLUMN_GAP, paddingRight: COLUMN_GAP },
});
