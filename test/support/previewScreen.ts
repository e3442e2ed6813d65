import JSZip from 'jszip';
import { saveProfile } from '../../src/stores/profile';
import { launch, tap } from './screens';
import { zipOf } from './udfFiles';
import { phoneWithAgreement } from './versions';

/** Starts the app, and opens the agreement of file 2027/41 from File detail. */
export async function launchAtAgreement(services) {
  const app = await launch(services);
  await tap(/2027\/41/);
  await tap(/^Anlaşma Belgesi(?!:)/);
  return app;
}

/** Generates an eviction agreement through the editor, which ends on its preview. */
export async function generateAgreement() {
  const { app, services } = await phoneWithAgreement();
  await saveProfile(app, { name: 'Selin Timsal', registryNo: '12345' });
  await launchAtAgreement(services);
  await tap('Oluştur');
  await tap('Yine de oluştur');
  return services;
}

export async function importFile(services, bytes: Uint8Array | null) {
  services.fileExchange.toPick = bytes;
  await tap('Düzenlenmiş sürümü al');
}

/** Replaces words with others of the same length, which keeps the file's offsets right, and adds a signature. */
export async function editElsewhere(udf: Uint8Array, words: string, newWords: string): Promise<Uint8Array> {
  const xml = await (await JSZip.loadAsync(udf)).file('content.xml').async('string');
  return zipOf({ 'sign.sgn': 'signature', 'content.xml': xml.replaceAll(words, newWords) });
}
