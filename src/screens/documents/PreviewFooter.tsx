import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { CaseDocument } from '../../domain/caseDocument';
import type { LabelledVersion } from '../../domain/labelVersions';
import { useApp } from '../../stores/appCore';
import { importVersion } from '../../stores/documents/importVersion';
import { printVersion, shareVersion, shareVersionAsPdf } from '../../stores/documents/shareVersion';
import { space } from '../../theme/tokens';

export function PreviewFooter({ document, version }: { document: CaseDocument; version: LabelledVersion }) {
  const { t } = useTranslation();
  const app = useApp();
  const [pdfOpen, setPdfOpen] = useState(false);
  return (
    <>
      <Button icon="share-outline" label={t('documents.share')} onPress={() => shareVersion(app, version)} />
      <View style={styles.pair}>
        <Button
          variant="tinted"
          icon="download-outline"
          label={t('documents.import.start')}
          onPress={() => importVersion(app, document)}
          style={layout.fill}
        />
        <Button
          variant="tinted"
          icon="print-outline"
          label={t('documents.pdf.short')}
          onPress={() => setPdfOpen(true)}
        />
      </View>
      {pdfOpen && <PdfSheet version={version} onClose={() => setPdfOpen(false)} />}
    </>
  );
}

/** Stays open while the PDF is being made, which takes a few seconds, so that its button can show the wait. */
function PdfSheet({ version, onClose }: { version: LabelledVersion; onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const footer = (
    <>
      <Button
        icon="print-outline"
        label={t('documents.pdf.print')}
        onPress={() => printVersion(app, version).finally(onClose)}
      />
      <Button
        variant="tinted"
        icon="share-outline"
        label={t('documents.pdf.share')}
        onPress={() => shareVersionAsPdf(app, version).finally(onClose)}
      />
    </>
  );
  return (
    <Sheet
      title={t('documents.pdf.title')}
      subtitle={t('documents.version.name', { label: version.label })}
      footer={footer}
      onClose={onClose}
    >
      <Text ink="secondary">{t('documents.pdf.hint')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
});
