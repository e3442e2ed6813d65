import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCramped } from '../../components/useIsCramped';
import type { Kurus } from '../../domain/money';
import { formatPercent } from '../../domain/quantity';
import { fonts, space, TOUCH_SIZE } from '../../theme/tokens';
import { liraOrDash } from './amountLines';
import { payerName } from './payerName';
import { ShareInput, useShareWidth } from './ShareInput';
import type { TypedPayer } from './typedFee';
import type { FeeForm } from './useFeeForm';

interface PayerRowProps {
  form: FeeForm;
  row: TypedPayer;
  position: number;
  equalShare: string;
  onOpen(): void;
}

export function PayerRow({ form, row, position, equalShare, onOpen }: PayerRowProps) {
  const { t } = useTranslation();
  const name = payerName(form.rows, position);
  const error = form.faultyShares.includes(position) ? t('fees.invalid.share') : undefined;
  const edit = (fields: Partial<TypedPayer>) =>
    form.editRows(form.rows.map((other, index) => (index === position ? { ...row, ...fields } : other)));

  function tidyShare() {
    const shareBp = form.shares[position] ?? null;
    const share = shareBp === null ? '' : formatPercent(shareBp);
    if (!error && share !== row.share) edit({ share });
  }

  return (
    <View style={styles.frame}>
      <Field labelHidden label={name} error={error}>
        <Payer
          name={name}
          net={form.calculated?.figures.parties[position]?.net}
          onOpen={onOpen}
          leading={
            <ShareInput
              label={t('fees.shares.shareOf', { name })}
              value={row.share}
              placeholder={equalShare}
              error={error}
              onChange={(share) => edit({ share })}
              onBlur={tidyShare}
            />
          }
        >
          <Chip
            label={t('fees.shares.withholds')}
            spokenLabel={t('fees.shares.withholdsOf', { name })}
            selected={row.withholds}
            onPress={() => edit({ withholds: !row.withholds })}
          />
        </Payer>
      </Field>
    </View>
  );
}

export function MinistryRow({ net, onOpen }: { net: Kurus; onOpen(): void }) {
  const { t } = useTranslation();
  const tile = (
    <View style={[layout.centred, { width: useShareWidth() }]}>
      <IconTile icon="business" size={48} />
    </View>
  );
  return (
    <View style={styles.frame}>
      <Payer name={t('fees.ministry')} net={net} leading={tile} onOpen={onOpen} />
    </View>
  );
}

interface PayerProps {
  name: string;
  net: Kurus | undefined;
  leading: ReactNode;
  onOpen(): void;
  /** Beside the name, or under it where the screen is narrow. */
  children?: ReactNode;
}

function Payer({ name, net, leading, onOpen, children }: PayerProps) {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const amount = liraOrDash(net);
  const words = (
    <Touchable
      aria-label={t('fees.shares.receiptOf', { name })}
      aria-valuetext={`${t('fees.shares.pays')} ${amount}`}
      onPress={onOpen}
      style={[styles.payer, !cramped && styles.sharingLine]}
    >
      <Text variant="rowTitle">
        {name}
        {'\u00A0'}
        <Icon name="chevron-forward" ink="secondary" size={12} />
      </Text>
      <View style={[layout.wrap, styles.beside]}>
        <Text variant="caption" ink="secondary">
          {t('fees.shares.pays')}
        </Text>
        <Text variant="caption" style={styles.amount}>
          {amount}
        </Text>
      </View>
    </Touchable>
  );

  if (cramped) {
    return (
      <View style={layout.stack}>
        {words}
        <View style={layout.spread}>
          {leading}
          {children}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {leading}
      <View style={[layout.fill, layout.spread, styles.beside]}>
        {words}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  beside: { columnGap: space.xs },
  sharingLine: { flexGrow: 1, flexBasis: 116 },
  payer: { minHeight: TOUCH_SIZE + space.xs, justifyContent: 'center' },
  amount: { fontFamily: fonts.bold },
});
