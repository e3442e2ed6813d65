import { createScriptedDictation, type SpeechSystem } from '../../dev/standIns/scriptedRecogniser';
import { files } from '../../src/db/files';
import { findRow } from '../../src/db/table';
import { launch, tap, wait } from './screens';
import { givenFile, openTestApp, type TestApp } from './testApp';
import { createTestServices } from './testServices';

const WORD_MS = 400;
/** Long enough for autosave to run. */
const PAUSE_MS = 4500;

/** Launches the app on a phone with this recogniser, and opens the editor of file 2027/41. */
export async function inFileEditor(system: SpeechSystem = 'android13', subject = '') {
  const phone = await openTestApp({ ...createTestServices(), dictation: createScriptedDictation(system) });
  const { id } = await givenFile(phone, { subject });
  const app = await launch(phone.services);
  await tap('2027/41');
  await tap('Dosyayı düzenle');
  return {
    app,
    recogniser: app.services.dictation.recogniser,
    savedSubject: async () => (await findRow(app.db, files, id)).subject,
  };
}

export async function say({ services }: TestApp, phrase: string) {
  for (const word of phrase.split(' ')) {
    services.dictation.recogniser.hear(word);
    await wait(WORD_MS);
  }
}

export async function pause({ services }: TestApp) {
  services.dictation.recogniser.pause();
  await wait(PAUSE_MS);
}
