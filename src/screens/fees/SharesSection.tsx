import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { WHOLE_BP } from '../../domain/fees/rounding';
import { formatEqualShare, totalOfShares } from '../../domain/fees/shares';
import { formatLira } from '../../domain/money';
import { formatPercent } from '../../domain/quantity';
import { useFoldedParties } from '../parties/useFoldedParties';
import { MinistryRow, PayerRow } from './PayerRow';
import { PayerSheet } from './PayerSheet';
import { UNNAMED_TYPED_PAYER } from './typedFee';
import type { FeeForm } from './useFeeForm';

export function SharesSection({ form }: { form: FeeForm }) {
  const { t } = useTranslation();
  const { rows, shares, calculated, editRows } = form;
  const { shown, unfold, unfoldButton } = useFoldedParties(rows);
  const [opened, setOpened] = useState<{ position: number | null }>();
  const { ministry, waived } = calculated?.figures ?? {};
  const equalShare = formatEqualShare(shares);
  const totalBp = totalOfShares(shares);

  function addParty() {
    unfold();
    editRows([...rows, UNNAMED_TYPED_PAYER]);
  }

  return (
    <>
      <SectionHeader
        title={t('fees.shares.title')}
        action={{ icon: 'add', label: t('parties.add'), onPress: addParty }}
      />
      <RowGroup>
        {shown.map((row, position) => (
          <PayerRow
            key={position}
            form={form}
            row={row}
            position={position}
            equalShare={equalShare}
            onOpen={() => setOpened({ position })}
          />
        ))}
        {unfoldButton}
        {ministry && <MinistryRow net={ministry.net} onOpen={() => setOpened({ position: null })} />}
        {rows.some(({ share }) => share !== '') && (
          <View style={layout.spread}>
            <Text variant="label" ink={totalBp === WHOLE_BP ? 'secondary' : 'red'}>
              {t('fees.shares.total', { total: formatPercent(totalBp) })}
            </Text>
            <LinkButton
              icon="refresh"
              label={t('fees.shares.makeEqual')}
              onPress={() => editRows(rows.map((row) => ({ ...row, share: '' })))}
            />
          </View>
        )}
      </RowGroup>
      {totalBp !== WHOLE_BP && <Notice tone="red" text={t('fees.invalid.sharesNot100')} />}
      {waived ? (
        <Notice
          tone="blue"
          icon="information-circle"
          text={t('fees.shares.waived', { amount: formatLira(waived) })}
        />
      ) : null}
      {opened && <PayerSheet form={form} position={opened.position} onClose={() => setOpened(undefined)} />}
    </>
  );
}
