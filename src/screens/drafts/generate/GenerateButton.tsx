import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { usePress } from '../../../components/usePress';
import { hasBothSides, type PartyRole } from '../../../domain/party';
import { isProfileComplete } from '../../../domain/profile';
import { useStackNavigation } from '../../../navigation/routes';
import { untilBackOnScreen } from '../../../navigation/untilBackOnScreen';
import { useApp } from '../../../stores/appCore';
import { generateDocument } from '../../../stores/drafts/generateDocument';
import { showToast } from '../../../stores/toastStore';
import { useSubscriptionGate } from '../../subscription/useSubscriptionGate';
import { GenerateSheet, type ReviewProps } from './GenerateSheet';
import { MissingSidesSheet } from './MissingSidesSheet';

export function GenerateButton(props: ReviewProps) {
  const { draft, actions } = props;
  const { id: documentId, fileId } = draft.document;
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useStackNavigation();
  const passGate = useSubscriptionGate();
  const [sheet, setSheet] = useState<'missingSides' | 'review' | null>(null);
  const close = () => setSheet(null);

  /** The file as it stands when the mediator is back on this screen. */
  async function dossierOnReturn() {
    await untilBackOnScreen(navigation);
    return (await actions.refresh()).source.dossier;
  }

  /** The one way to a generated document. It asks for whatever is missing, and goes on from there. */
  async function start() {
    if (!(await passGate())) return;
    const { kind, source } = await actions.refresh();
    if (kind.needsBothSides && !hasBothSides(source.dossier.parties)) return setSheet('missingSides');

    if (!isProfileComplete(source.dossier.profile)) {
      showToast(app, { message: t('drafts.generate.profileFirst') });
      navigation.navigate('Profile');
      if (!isProfileComplete((await dossierOnReturn()).profile)) return;
    }
    setSheet('review');
  }

  async function addParty(role: PartyRole) {
    navigation.navigate('PartyEditor', { fileId, role });
    const { parties } = await dossierOnReturn();
    if (parties.length > draft.source.dossier.parties.length) await start();
  }

  async function generate() {
    // The subscription may have ended while the sheet was open.
    if (!(await passGate())) return;
    await generateDocument(app, documentId);
    app.services.haptics.success();
    close();
    if (navigation.getState().routes.at(-2)?.name === 'DocumentPreview')
      navigation.popTo('DocumentPreview', { documentId });
    else navigation.navigate('DocumentPreview', { documentId });
  }

  // Not left to the button, whose spinner would not fit beside the footer's other two on a small phone.
  const { press } = usePress(start);

  return (
    <>
      <Button label={t('drafts.generate.start')} onPress={press} style={styles.button} />
      {sheet === 'missingSides' && (
        <MissingSidesSheet parties={draft.source.dossier.parties} onAdd={addParty} onClose={close} />
      )}
      {sheet === 'review' && <GenerateSheet {...props} onGenerate={generate} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
