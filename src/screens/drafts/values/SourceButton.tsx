import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useStackNavigation } from '../../../navigation/routes';
import { untilBackOnScreen } from '../../../navigation/untilBackOnScreen';
import type { Question } from './useFilling';

const FROM_PROFILE = ['mediatorIban', 'agreementPlace'];

interface SourceButtonProps {
  question: Question;
  onReturn(): Promise<unknown>;
}

/** Leads to the screen that fills this blank, where there is one. The sheet closes as its screen is left. */
export function SourceButton({ question: { key, draft }, onReturn }: SourceButtonProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFee = key === 'mediatorFee';
  const isMissingFromProfile = FROM_PROFILE.includes(key) && !draft.rendered.valueOf(key);
  if (!isFee && !isMissingFromProfile) return null;

  async function visit() {
    if (isFee) navigation.navigate('FileFee', { fileId: draft.document.fileId });
    else navigation.navigate('Profile');
    await untilBackOnScreen(navigation);
    await onReturn();
  }

  return (
    <Button
      variant="tinted"
      icon={isFee ? 'calculator' : 'id-card'}
      label={t(isFee ? 'drafts.value.calculateFee' : 'drafts.value.completeProfile')}
      onPress={visit}
    />
  );
}
