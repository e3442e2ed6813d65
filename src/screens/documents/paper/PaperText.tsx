import { useTranslation } from 'react-i18next';
import { Image, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { BODY_TEXT_SIZE, type Picture, type Run } from '../../../documents/documentBody';
import { fonts } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { Room, Scale } from './room';

// Text sizes are in the document's points; the rest are parts of the text's size.
const SMALLEST_TEXT = 9;
const LARGEST_TEXT = 32;
const LINE_HEIGHT = 1.35;
const SCRIPT_SIZE = 0.7;
const SCRIPT_SHIFT = { super: -0.3, sub: 0.25 };

interface PaperTextProps extends Room {
  runs: readonly Run[];
  firstLineIndent?: number;
  style?: StyleProp<TextStyle>;
}

function fontSizeOf({ size = BODY_TEXT_SIZE }: Run, scale: Scale): number {
  return Math.min(Math.max(size, SMALLEST_TEXT), LARGEST_TEXT) * scale.text;
}

/** Each face is a font of its own, since a phone does not slant or thicken a bundled one. */
function fontOf({ bold, italic }: Run): string {
  if (bold) return italic ? fonts.paperBoldItalic : fonts.paperBold;
  return italic ? fonts.paperItalic : fonts.paper;
}

function decorationOf({ underline, strikethrough }: Run): TextStyle['textDecorationLine'] {
  if (underline) return strikethrough ? 'underline line-through' : 'underline';
  return strikethrough ? 'line-through' : 'none';
}

/** Text in the document's own look. The phone's text size is already in `scale`. */
export function PaperText({ runs, scale, width, firstLineIndent = 0, style }: PaperTextProps) {
  const color = useTheme().onPaper;
  const fontSize = runs.reduce((largest, run) => Math.max(largest, fontSizeOf(run, scale)), SMALLEST_TEXT);
  // A fixed line height would cut a picture off.
  const lineHeight = runs.some(({ picture }) => picture) ? undefined : fontSize * LINE_HEIGHT;
  return (
    <Text allowFontScaling={false} style={[{ fontFamily: fonts.paper, fontSize, lineHeight, color }, style]}>
      {firstLineIndent > 0 && <View style={{ width: firstLineIndent, height: 1 }} />}
      {runs.map((run, index) =>
        run.picture ? (
          <PaperPicture
            key={index}
            picture={run.picture}
            width={Math.min(run.picture.width * scale.text, width)}
          />
        ) : (
          <PaperRun key={index} run={run} fontSize={fontSizeOf(run, scale)} color={run.colour ?? color} />
        ),
      )}
    </Text>
  );
}

function PaperRun({ run, fontSize, color }: { run: Run; fontSize: number; color: string }) {
  const look = {
    color,
    fontSize: run.script ? fontSize * SCRIPT_SIZE : fontSize,
    fontFamily: fontOf(run),
    backgroundColor: run.highlight,
    textDecorationLine: decorationOf(run),
  };
  const text = (
    <Text allowFontScaling={false} style={look}>
      {run.text}
    </Text>
  );
  // Only a view can be moved off the line.
  return run.script ? <View style={{ top: fontSize * SCRIPT_SHIFT[run.script] }}>{text}</View> : text;
}

function PaperPicture({ picture, width }: { picture: Picture; width: number }) {
  const { t } = useTranslation();
  return (
    <Image
      alt={t('documents.paper.picture')}
      source={{ uri: picture.uri }}
      resizeMethod="resize"
      resizeMode="stretch"
      style={{ width, height: (width * picture.height) / picture.width }}
    />
  );
}
