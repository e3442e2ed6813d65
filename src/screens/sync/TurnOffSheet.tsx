import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useApp } from '../../stores/appCore';
import { turnSyncOff, turnSyncOffAndErase } from '../../stores/sync/syncSwitch';

export function TurnOffSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const app = useApp();
  const [erase, setErase] = useState(false);

  async function confirm() {
    await (erase ? turnSyncOffAndErase(app) : turnSyncOff(app));
    onClose();
  }

  const label = t(erase ? 'sync.turnOff.confirmErase' : 'sync.turnOff.confirm');
  return (
    <Sheet
      title={t('sync.turnOff.title')}
      footer={<Button variant={erase ? 'danger' : 'primary'} label={label} onPress={confirm} />}
      onClose={onClose}
    >
      <Text>{t('sync.turnOff.text')}</Text>
      <RowGroup>
        <SwitchRow
          icon="trash"
          tone="red"
          title={t('sync.turnOff.erase')}
          value={erase}
          onChange={setErase}
        />
      </RowGroup>
      {erase && <Notice text={t('sync.turnOff.eraseWarning')} />}
    </Sheet>
  );
}
