import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import type { DisputeType } from '../../domain/caseFile';
import { useApp } from '../../stores/appCore';
import { finishDictation } from '../../stores/dictation/dictationStore';
import { AllPartyFields } from '../parties/AllPartyFields';
import { NameSuggestions } from '../parties/NameSuggestions';
import { partySchema, type TypedRepresentative } from '../parties/partyForm';
import type { ImportedParty } from './importedParties';

interface ImportedPartySheetProps {
  party: ImportedParty;
  type: DisputeType | null;
  inFile: TypedRepresentative[];
  /** However the sheet is closed, what was typed is kept. The review shows what is still wrong with it. */
  onClose(corrected: ImportedParty): void;
  onRemove(): void;
}

export function ImportedPartySheet({ party, type, inFile, onClose, onRemove }: ImportedPartySheetProps) {
  const { t } = useTranslation();
  const app = useApp();
  const form = useForm({ resolver: zodResolver(partySchema), defaultValues: party, mode: 'onBlur' });
  const { trigger } = form;
  useEffect(() => void trigger(), [trigger]);

  async function close() {
    await finishDictation(app);
    onClose({ ...party, ...form.getValues() });
  }

  const footer = (
    <>
      <NameSuggestions form={form} inFile={inFile} />
      <Button label={t('common.done')} onPress={close} />
    </>
  );
  return (
    <Sheet
      title={t('parties.edit')}
      badge={<IconButton icon="trash-outline" tone="red" label={t('parties.remove')} onPress={onRemove} />}
      footer={footer}
      onClose={close}
    >
      <AllPartyFields form={form} type={type} inFile={inFile} />
    </Sheet>
  );
}
