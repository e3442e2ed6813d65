import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useApp } from '../../stores/appCore';
import { CODE_LENGTH, readTypedCode, type RecoveryCode } from '../../sync/recoveryCode';

interface EnterCodeSheetProps {
  text: string;
  warning?: string;
  confirmLabel: string;
  /** Why a code with no typo in it still will not do. */
  objectTo?(code: RecoveryCode): string | undefined;
  onCode(code: RecoveryCode): unknown;
  onClose(): void;
}

export function EnterCodeSheet({
  text,
  warning,
  confirmLabel,
  objectTo,
  onCode,
  onClose,
}: EnterCodeSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useApp().services;
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function type(letters: string) {
    setTyped(letters);
    setError(undefined);
  }

  function refuse(reason: string) {
    haptics.error();
    setError(reason);
  }

  function confirm() {
    const read = readTypedCode(typed);
    if ('fault' in read)
      return refuse(t(`sync.code.${read.fault}`, { expected: CODE_LENGTH, length: read.length }));
    const objection = objectTo?.(read.code);
    return objection ? refuse(objection) : onCode(read.code);
  }

  return (
    <Sheet
      title={t('sync.code.enter')}
      footer={<Button label={confirmLabel} onPress={confirm} />}
      onClose={onClose}
    >
      <Card>
        <TextField
          label={t('sync.code.title')}
          hint={t('sync.code.hint')}
          error={error}
          value={typed}
          onChange={type}
          multiline
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      {warning && <Notice text={warning} />}
      <Text ink="secondary">{text}</Text>
    </Sheet>
  );
}
