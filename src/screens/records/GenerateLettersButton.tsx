import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { lacksBasics } from '../../documents/records/questionsOf';
import { useApp } from '../../stores/appCore';
import { Refusal } from '../../stores/describeFailure';
import type { DraftActions } from '../../stores/drafts/draftStore';
import { generateInvitations, type Invitation } from '../../stores/records/invitations';
import { showToast } from '../../stores/toastStore';
import { useSubscriptionGate } from '../subscription/useSubscriptionGate';

interface GenerateLettersButtonProps {
  invitations: Invitation[];
  actions: DraftActions;
}

/** Writes the letters that are missing or outdated, or all of them again where none is. */
export function GenerateLettersButton({ invitations, actions }: GenerateLettersButtonProps) {
  const { t } = useTranslation();
  const app = useApp();
  const passGate = useSubscriptionGate();
  const [progress, setProgress] = useState<{ written: number; count: number } | null>(null);
  const due = invitations.filter(({ version, outdated }) => !version || outdated);

  async function generate() {
    if (!(await passGate())) return;
    const draft = await actions.refresh();
    if (lacksBasics(draft.source.dossier)) throw new Refusal(t('records.letters.incomplete'));

    const addressees = (due.length > 0 ? due : invitations).map(({ addressee }) => addressee);
    const count = addressees.length;
    setProgress({ written: 0, count });
    await generateInvitations(app, draft, addressees, (written) => setProgress({ written, count })).finally(
      () => setProgress(null),
    );
    app.services.haptics.success();
    showToast(app, { message: t('records.letters.done', { count }) });
  }

  return (
    <>
      {progress && (
        <>
          <Text variant="label" ink="secondary">
            {t('records.letters.progress', progress)}
          </Text>
          <ProgressBar label={t('records.letters.title')} fraction={progress.written / progress.count} />
        </>
      )}
      <Button
        variant={due.length > 0 ? 'primary' : 'tinted'}
        label={
          due.length > 0
            ? t('records.letters.generate', { count: progress?.count ?? due.length })
            : t('records.letters.regenerate')
        }
        onPress={generate}
      />
    </>
  );
}
