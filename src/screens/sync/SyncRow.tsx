import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useStackNavigation } from '../../navigation/routes';
import { TurnOffSheet } from './TurnOffSheet';
import { useSyncTexts } from './useSyncTexts';

/** For Settings. Its switch only leads the way: turning on needs the code to be seen, and turning off a choice. */
export function SyncRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { state, look, headline, count, lastSync } = useSyncTexts();
  const [turningOff, setTurningOff] = useState(false);
  const open = () => navigation.navigate('Sync');
  const subtitles = {
    off: headline,
    running: count ?? lastSync,
    failed: `${headline}\n${lastSync}`,
    level: lastSync,
  };

  return (
    <>
      <SwitchRow
        {...look}
        title={t('sync.title')}
        subtitle={subtitles[state]}
        onPress={open}
        value={state !== 'off'}
        onChange={(on) => (on ? open() : setTurningOff(true))}
      />
      {turningOff && <TurnOffSheet onClose={() => setTurningOff(false)} />}
    </>
  );
}
