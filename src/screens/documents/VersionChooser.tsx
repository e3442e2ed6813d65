import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { RowTile } from '../../components/RowTile';
import { Sheet } from '../../components/Sheet';
import { MAX_BAR_TEXT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { timeOf } from '../../domain/day';
import type { LabelledVersion } from '../../domain/labelVersions';
import { radii, space, TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { versionDay } from './versionDay';

const SOURCE_LOOKS = {
  generated: { icon: 'document-text', tone: 'brand' },
  imported: { icon: 'download', tone: 'violet' },
} as const;

interface VersionChooserProps {
  /** The current one first. */
  versions: LabelledVersion[];
  shown: LabelledVersion;
  onChoose(versionId: string): void;
}

export function VersionChooser({ versions, shown, onChoose }: VersionChooserProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [open, setOpen] = useState(false);

  function choose(versionId: string) {
    setOpen(false);
    onChoose(versionId);
  }

  return (
    <>
      <Touchable
        aria-label={t('documents.version.choose', { label: shown.label })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <View style={[layout.row, styles.pill, { backgroundColor: theme.tones.neutral.background }]}>
          <Text variant="small" ink="neutral" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
            {t('documents.version.name', { label: shown.label })}
          </Text>
          <Icon name="chevron-down" ink="neutral" size={13} />
        </View>
      </Touchable>
      {open && (
        <Sheet
          title={t('documents.version.all')}
          subtitle={t('documents.version.allKept')}
          onClose={() => setOpen(false)}
        >
          <RowGroup>
            {versions.map((version, index) => (
              <VersionRow
                key={version.id}
                version={version}
                isCurrent={index === 0}
                isShown={version.id === shown.id}
                onPress={() => choose(version.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

interface VersionRowProps {
  version: LabelledVersion;
  isCurrent: boolean;
  isShown: boolean;
  onPress(): void;
}

function VersionRow({ version, isCurrent, isShown, onPress }: VersionRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isShown} onPress={onPress} style={[layout.row, styles.row]}>
      <RowTile {...SOURCE_LOOKS[version.source]} />
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text variant="rowTitle">{t('documents.version.name', { label: version.label })}</Text>
          {isCurrent && <Pill tone="green" label={t('documents.version.current')} />}
        </View>
        <Text variant="caption" ink="secondary">
          {t(`documents.version.source.${version.source}`)}
        </Text>
        <Text variant="caption" ink="secondary">
          {`${versionDay(version)} ${timeOf(new Date(version.createdAt))}`}
        </Text>
      </View>
      <Icon
        name={isShown ? 'radio-button-on' : 'radio-button-off'}
        ink={isShown ? 'brand' : 'secondary'}
        size={22}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  pill: { gap: space.xs, borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 6 },
  row: { gap: space.md, paddingVertical: space.md },
});
