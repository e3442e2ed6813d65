import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useApp } from '../../stores/appCore';
import { useOwnRecoveryCode } from '../../stores/sync/recoveryCode';
import type { RecoveryCode } from '../../sync/recoveryCode';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface RecoveryCodeSheetProps {
  /** What the code is being shown for. It waits until the mediator says that they have kept the code. */
  next?: { label: string; onPress(code: RecoveryCode): unknown };
  onClose(): void;
}

export function RecoveryCodeSheet({ next, onClose }: RecoveryCodeSheetProps) {
  const { t } = useTranslation();
  const code = useOwnRecoveryCode();
  const [kept, setKept] = useState(false);

  const footer = next && code.status === 'ready' && (
    <>
      <RowGroup>
        <SwitchRow title={t('sync.code.kept')} value={kept} onChange={setKept} />
      </RowGroup>
      <Button label={next.label} disabled={!kept} onPress={() => next.onPress(code.data)} />
    </>
  );
  return (
    <Sheet title={t('sync.code.title')} footer={footer} onClose={onClose}>
      <Loaded from={code}>{(loaded) => <CodeCard code={loaded} />}</Loaded>
      <Notice text={t('sync.code.warning')} />
      <Text ink="secondary">{t('sync.code.text')}</Text>
    </Sheet>
  );
}

function inTwoLines(code: RecoveryCode): string {
  const groups = code.split('-');
  return `${groups.slice(0, 4).join('-')}\n${groups.slice(4).join('-')}`;
}

function CodeCard({ code }: { code: RecoveryCode }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { clipboard } = useApp().services;
  const [copied, setCopied] = useState(false);

  async function copy() {
    await clipboard.copy(code);
    setCopied(true);
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.code, { backgroundColor: theme.input }]}>
        {/* Spelt out, since a screen reader would try to say each group as a word. */}
        <Text variant="heading" aria-label={[...code].join(' ')} style={styles.letters}>
          {inTwoLines(code)}
        </Text>
      </View>
      <View style={layout.centred}>
        <LinkButton
          icon={copied ? 'checkmark' : 'copy-outline'}
          label={t(copied ? 'sync.code.copied' : 'sync.code.copy')}
          onPress={copy}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: space.xs, gap: space.xs },
  code: { paddingVertical: space.md, borderRadius: radii.tile },
  letters: { textAlign: 'center', lineHeight: 32, letterSpacing: 0.5 },
});
