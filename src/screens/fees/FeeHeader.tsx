import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimePrompt } from '../../components/form/DateTimePrompt';
import { GradientHeader } from '../../components/GradientHeader';
import { layout } from '../../components/layout';
import { MAX_BAR_TEXT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCramped } from '../../components/useIsCramped';
import { dayOf, toDate } from '../../domain/day';
import { kindMatters } from '../../domain/fees/feeCase';
import { formatLira, type Kurus } from '../../domain/money';
import { i18n } from '../../i18n';
import { fonts, radii, space, TOUCH_SIZE, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { NO_AMOUNT, signedAmount, stampDutyLines, totalsLines } from './amountLines';
import type { FeeForm } from './useFeeForm';

/** A million lira and more does not fit a small phone in the largest type. */
const LONG_TOTAL: Kurus = 1_000_000_00;

/** As many with no result as with one, so that the field in use does not jump at a keystroke. */
function headerLines({ calculated, typed }: FeeForm): { label: string; amount: string }[] {
  if (calculated) {
    const lines = [...totalsLines(calculated), ...stampDutyLines(calculated)];
    return lines.map((line) => ({ label: line.label, amount: signedAmount(line) }));
  }
  const labels: string[] = [
    i18n.t('fees.lines.gross'),
    i18n.t('fees.lines.plainVat'),
    i18n.t('fees.lines.plainWithholding'),
  ];
  if (typed.kind === 'precondition' && kindMatters(typed)) labels.push(i18n.t('fees.lines.stampDutyOutside'));
  return labels.map((label) => ({ label, amount: NO_AMOUNT }));
}

interface FeeHeaderProps {
  form: FeeForm;
  fileNo?: string;
  toolbar?: ReactNode;
}

export function FeeHeader({ form, fileNo, toolbar }: FeeHeaderProps) {
  const { t } = useTranslation();
  const { calculated, obstacle } = form;
  const total = calculated && formatLira(calculated.figures.total);

  return (
    <GradientHeader
      title={t('fees.title')}
      subtitle={fileNo}
      toolbar={toolbar}
      actions={<TariffButton form={form} />}
    >
      <View accessible aria-label={t('fees.total')} aria-valuetext={total ?? obstacle} aria-live="polite">
        <Text variant="caption" ink="onBrandSecondary">
          {t('fees.total')}
        </Text>
        <View style={styles.total}>
          {calculated ? (
            <Text
              variant={calculated.figures.total < LONG_TOTAL ? 'figure' : 'display'}
              ink="onBrand"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {total}
            </Text>
          ) : (
            <Text variant="rowTitle" ink="onBrand">
              {obstacle}
            </Text>
          )}
        </View>
      </View>
      {headerLines(form).map(({ label, amount }) => (
        <View key={label} accessible style={layout.row}>
          <Text variant="caption" ink="onBrand" style={layout.fill}>
            {label}
          </Text>
          <Text variant="caption" ink="onBrand" style={styles.amount}>
            {amount}
          </Text>
        </View>
      ))}
    </GradientHeader>
  );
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
          <Text variant="label" ink="onBrand" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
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
  const label = t(useIsCramped() ? 'fees.breakdown.sum' : 'fees.total');
  return (
    <View accessible style={[layout.row, styles.pinned]}>
      <Text
        variant="caption"
        ink="onBrandSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={layout.fill}
      >
        {form.obstacle ?? label}
      </Text>
      <Text variant="heading" ink="onBrand" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
        {form.calculated && formatLira(form.calculated.figures.total)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: typography.figure.lineHeight, justifyContent: 'center' },
  amount: { fontFamily: fonts.bold },
  target: { minHeight: TOUCH_SIZE },
  pill: { borderRadius: radii.pill, paddingHorizontal: space.md, paddingVertical: space.sm },
  pinned: { minHeight: TOUCH_SIZE, paddingHorizontal: space.xl },
});
