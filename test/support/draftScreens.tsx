import { fireEvent, screen, within } from '@testing-library/react-native';
import { readValues, writeValue } from '../../src/db/draftValues';
import type { CaseFile } from '../../src/domain/caseFile';
import type { Values } from '../../src/domain/value';
import { loadDraft } from '../../src/stores/drafts/loadDraft';
import { saveProfile } from '../../src/stores/profile';
import { launch, settle, tap } from './screens';
import { givenDocument, givenEvictionFile, openTestApp, type TestApp } from './testApp';

interface Arrangement {
  givenFile?: (app: TestApp) => Promise<CaseFile>;
  values?: Values;
  hasProfile?: boolean;
}

/** Launches the app and goes to the draft of file 2027/41's agreement: an eviction, unless told otherwise. */
export async function inAgreementEditor({
  givenFile = givenEvictionFile,
  values = {},
  hasProfile = true,
}: Arrangement = {}) {
  const before = await openTestApp();
  const file = await givenFile(before);
  const document = await givenDocument(before, { fileId: file.id, docType: 'agreement' });
  if (hasProfile) await saveProfile(before, { name: 'Selin Timsal', registryNo: '00000', city: 'İzmir' });
  for (const [key, value] of Object.entries(values))
    await before.db.write((transaction) => writeValue(transaction, document, key, value));

  const app = await launch(before.services);
  await goToAgreement();
  return {
    app,
    document,
    storedValues: () => readValues(app.db, document.id),
    storedClauses: async () => (await loadDraft(app, document.id)).rendered.clauses,
  };
}

/** From the files list. */
export async function goToAgreement() {
  await tap(/2027\/41/);
  await tap('Yeni belge');
  await tap(/Anlaşma Belgesi/i);
}

/** The first of the blanks with this label. */
export function blank(label: string) {
  return screen.getAllByLabelText(`${label}: boş`)[0];
}

export async function tapBlank(label: string) {
  fireEvent.press(blank(label));
  await settle();
}

/** Such as `2. Kira ilişkisi`, for the cards that the list has drawn. */
export function cardHeadings(): string[] {
  return screen.getAllByRole('heading', { name: /^\d+/ }).map((heading) =>
    within(heading)
      .getAllByText(/./)
      .map(({ props }) => props.children)
      .join('. '),
  );
}
