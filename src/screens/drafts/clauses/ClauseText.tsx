import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from '../../../components/Text';
import type { Segment } from '../../../documents/draft/clauseLines';
import { fonts } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface ClauseTextProps extends Pick<TextProps, 'numberOfLines' | 'style'> {
  segments: readonly Segment[];
  variant?: 'body' | 'caption';
  onPressField?: (key: string) => void;
}

/** Text inside text cannot be padded on a phone. */
const PADDING = '\u00A0';

/** A paragraph with its values in bold and its blanks highlighted. */
export function ClauseText({ segments, variant = 'body', onPressField, ...rest }: ClauseTextProps) {
  const { t } = useTranslation();
  const highlight = { backgroundColor: useTheme().tones.amber.background };

  /** Of the parts of a paragraph, a screen reader stops only at links. */
  const asLink = (key: string, label: string) =>
    onPressField && { role: 'link' as const, 'aria-label': label, onPress: () => onPressField(key) };

  return (
    <Text variant={variant} {...rest}>
      {segments.map((segment, index) => {
        switch (segment.type) {
          case 'text':
            return segment.text;
          case 'value':
            return (
              <Text
                key={index}
                variant={variant}
                ink="brand"
                style={styles.field}
                {...asLink(segment.key, segment.text)}
              >
                {segment.text}
              </Text>
            );
          case 'blank':
            return (
              <Text
                key={index}
                variant={variant}
                ink="amber"
                style={[styles.field, highlight]}
                {...asLink(segment.key, t('drafts.clause.blank', { label: segment.label }))}
              >
                {PADDING + segment.label + PADDING}
              </Text>
            );
        }
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { fontFamily: fonts.bold },
});
