import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Hairline } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { signedAmount, type AmountLine } from './amountLines';

interface AmountsCardProps {
  title: string;
  subtitle?: string;
  lines: AmountLine[];
}

export function AmountsCard({ title, subtitle, lines }: AmountsCardProps) {
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="rowTitle" ink="brand" role="heading">
          {title}
        </Text>
        <Detail text={subtitle} />
      </View>
      {lines.map((line) => (
        <Fragment key={line.label}>
          {line.isTotal && <Hairline />}
          <View accessible>
            <View style={[layout.wrap, styles.line]}>
              <Text variant={line.isTotal ? 'rowTitle' : 'body'} style={styles.label}>
                {line.label}
              </Text>
              <Text variant={line.isTotal ? 'rowTitle' : 'body'} selectable style={styles.amount}>
                {signedAmount(line)}
              </Text>
            </View>
            <Detail text={line.detail} />
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function Detail({ text }: { text?: string }) {
  return text ? (
    <Text variant="caption" ink="secondary">
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexBasis: '45%' },
  amount: { fontVariant: ['tabular-nums'] },
});
