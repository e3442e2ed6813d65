import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../components/LinkButton';
import { optionsOf } from '../../../components/options';
import { Segmented } from '../../../components/Segmented';
import { CURRENCY_NAMES } from '../../../domain/amountInWords';
import { CURRENCIES, type Currency } from '../../../domain/value';
import { space } from '../../../theme/tokens';

const OPTIONS = optionsOf(CURRENCIES, (currency) => CURRENCY_NAMES[currency].sign);

/** Nearly every sum is in lira, so the other currencies show only when asked for. */
export function CurrencyButton({ value, onChange }: { value: Currency; onChange(currency: Currency): void }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(value !== 'TRY');
  const label = t('drafts.value.currency');

  if (asked) return <Segmented label={label} options={OPTIONS} value={value} onChange={onChange} />;
  return (
    <View style={styles.link}>
      <LinkButton icon="swap-horizontal" label={label} onPress={() => setAsked(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.md },
});
