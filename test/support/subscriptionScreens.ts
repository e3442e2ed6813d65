import { screen } from '@testing-library/react-native';
import { saveProfile } from '../../src/stores/profile';
import { launchAtAgreement } from './previewScreen';
import { givenDocument, givenEvictionFile, type TestApp } from './testApp';

export function paywall() {
  return screen.queryByText('Taraflar masadan kalkmadan belge hazır.');
}

/** Starts the app in the draft of an agreement that was begun earlier. */
export async function launchAtDraft(phone: TestApp) {
  const file = await givenEvictionFile(phone);
  const document = await givenDocument(phone, { fileId: file.id, docType: 'agreement' });
  await saveProfile(phone, { name: 'Selin Timsal', registryNo: '00000' });
  return { app: await launchAtAgreement(phone.services), document };
}
