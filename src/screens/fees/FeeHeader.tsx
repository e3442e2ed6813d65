import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateTimePrompt } from '../../components/form/DateTimePrompt';
import { GradientHeader } from '../../components/GradientHeader';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { dayOf, toDate } from '../../domain/day';
import { formatLira } from '../../domain/money';
import { fonts, radii, space, TOUCH_SIZE, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { signedAmount, stampDutyLines, totalsLines, type AmountLine } from './amountLines';
import type { FeeForm } from './useFeeForm';

/** `1.000.000,00 TL` and longer do not fit a small phone in the largest type. */
const LONGEST_FIGURE = 14;

const totalOf = ({ calculated }: FeeForm) => (calculated ? formatLira(calculated.figures.total) : '— TL');

interface FeeHeaderProps {
  form: FeeForm;
  fileNo?: string;
  toolbar?: ReactNode;
}

export function FeeHeader({ form, fileNo, toolbar }: FeeHeaderProps) {
  const { t } = useTranslation();
  const { calculated, obstacle } = form;
  const total = totalOf(form);
  // As tall with no result as with one, so that the field in use does not jump at a keystroke.
  const minHeight = 3 * typography.caption.lineHeight * useWindowDimensions().fontScale + 2 * space.sm;

  return (
    <GradientHeader
      title={t('fees.title')}
      subtitle={fileNo}
      toolbar={toolbar}
      actions={<TariffButton form={form} />}
    >
      <View accessible aria-live="polite">
        <Text variant="caption" ink="onBrandSecondary">
          {t('fees.total')}
        </Text>
        <Text
          variant={total.length > LONGEST_FIGURE ? 'display' : 'figure'}
          ink="onBrand"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.total}
        >
          {total}
        </Text>
      </View>
      <View style={[styles.lines, { minHeight }]}>
        {calculated ? (
          <>
            <HeaderLines lines={totalsLines(calculated)} ink="onBrand" />
            <HeaderLines lines={stampDutyLines(calculated)} ink="onBrandSecondary" />
          </>
        ) : (
          <Text ink="onBrand">{obstacle}</Text>
        )}
      </View>
    </GradientHeader>
  );
}

function HeaderLines({ lines, ink }: { lines: AmountLine[]; ink: 'onBrand' | 'onBrandSecondary' }) {
  return lines.map((line) => (
    <View key={line.label} accessible style={layout.row}>
      <Text variant="caption" ink={ink} style={layout.fill}>
        {line.label}
      </Text>
      <Text variant="caption" ink={ink} style={styles.amount}>
        {signedAmount(line)}
      </Text>
    </View>
  ));
}

/** The end date picks the tariff, so that is what a tap asks for. */
function TariffButton({ form: { tariff, endDay, edit } }: { form: FeeForm }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().onBrandVeil;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('fees.fields.endDayHint')}
        onPress={() => setPicking(true)}
        style={[layout.centred, styles.target]}
      >
        <View style={[styles.pill, { backgroundColor }]}>
          <Text variant="label" ink="onBrand">
            {tariff ? t('fees.tariff', { year: tariff.year }) : t('fees.noTariff')}
          </Text>
        </View>
      </Touchable>
      {picking && (
        <DateTimePrompt
          title={t('fees.fields.endDay')}
          mode="date"
          initial={toDate(endDay)}
          onPick={(date) => edit({ endDay: dayOf(date) })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Keeps the result in view when the header has scrolled away. */
export function PinnedTotal({ form }: { form: FeeForm }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[layout.row, styles.pinned]}>
      <Text
        variant="caption"
        ink="onBrandSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={layout.fill}
      >
        {form.obstacle ?? t('fees.total')}
      </Text>
      <Text variant="heading" ink="onBrand" maxFontSizeMultiplier={1.3}>
        {totalOf(form)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { lineHeight: typography.figure.lineHeight },
  lines: { gap: space.sm },
  amount: { fontFamily: fonts.bold },
  target: { minHeight: TOUCH_SIZE },
  pill: { borderRadius: radii.pill, paddingHorizontal: space.md, paddingVertical: space.sm },
  pinned: { minHeight: TOUCH_SIZE, paddingHorizontal: space.xl },
});
