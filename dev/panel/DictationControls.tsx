import { useState } from 'react';
import { RowGroup } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { SectionHeader } from '../../src/components/SectionHeader';
import { Segmented } from '../../src/components/Segmented';
import { SwitchRow } from '../../src/components/SwitchRow';
import { devDictation } from '../standIns/devDictation';
import type { SpeechSettings } from '../standIns/scriptedRecogniser';

const TURKISH = [
  { value: 'installed', label: 'Yüklü' },
  { value: 'downloadable', label: 'İndirilebilir' },
  { value: 'unsupported', label: 'Yok' },
] as const;

/** What a phone can do to a dictation. */
export function DictationControls({ closePanel }: { closePanel(): void }) {
  const { recogniser } = devDictation;
  const [settings, setSettings] = useState({ ...recogniser.settings });

  function change(fields: Partial<SpeechSettings>) {
    Object.assign(recogniser.settings, fields);
    setSettings({ ...recogniser.settings });
  }

  function ring() {
    recogniser.end('interrupted');
    closePanel();
  }

  return (
    <>
      <SectionHeader title="Cihazda Türkçe dikte" />
      <Segmented
        label="Cihazda Türkçe dikte"
        options={TURKISH}
        value={settings.turkish}
        onChange={(turkish) => change({ turkish })}
      />
      <RowGroup>
        <SwitchRow
          title="Mikrofon izni"
          value={settings.permitted}
          onChange={(permitted) => change({ permitted })}
        />
        <ListRow icon="call" title="Arama gelsin" subtitle="Süren dikteyi keser" onPress={ring} />
      </RowGroup>
    </>
  );
}
