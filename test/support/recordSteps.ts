import { fireEvent, screen, within } from '@testing-library/react-native';
import { openUdf } from './openUdf';
import { givenCoownersFile } from './records';
import { launch, select, settle, tap } from './screens';
import { openTestApp, type TestApp } from './testApp';

// The mediator's way from the document picker to a shared record.

type CoownersFile = Awaited<ReturnType<typeof givenCoownersFile>>;

interface Circumstances {
  partyCount?: number;
  allCame?: boolean;
  arrange?(app: TestApp, file: CoownersFile): Promise<unknown>;
}

/** Starts the app on File detail of `givenCoownersFile`. */
export async function openCoownersFile({ partyCount = 2, allCame, arrange }: Circumstances = {}) {
  const phone = await openTestApp();
  const file = await givenCoownersFile(phone, partyCount, '2027/41', { allCame });
  await arrange?.(phone, file);
  const app = await launch(phone.services);
  await tap(/2027\/41/);
  return { app, file };
}

export async function openPicker(circumstances?: Circumstances) {
  const opened = await openCoownersFile(circumstances);
  await tap('Yeni belge');
  return opened;
}

export async function chooseOutcome(outcome: string) {
  await tap(/^Son Tutanak/);
  await select('Sonuç', outcome);
  await tap('Devam');
}

/** Taps the option of that name among the options for one party or claim. */
export async function answerFor(group: string, option: string) {
  fireEvent.press(within(await screen.findByLabelText(group)).getByRole(/radio|checkbox/, { name: option }));
  await settle();
}

/** From a draft with no blank and no warning to its preview. */
export async function generate() {
  await tap('Oluştur');
  await tap('Belgeyi oluştur');
  await screen.findByRole('button', { name: 'UDF olarak paylaş' });
}

/** The text of the file that the button shares. */
export async function sharedText({ services }: TestApp, button = 'UDF olarak paylaş'): Promise<string> {
  await tap(button);
  return openUdf(services.fileExchange.shared.at(-1).bytes);
}

/** Generates and shares the open draft, and goes back to the picker. */
export async function finishDraft(app: TestApp): Promise<string> {
  await generate();
  const text = await sharedText(app);
  await tap('Geri');
  await tap('Geri');
  return text;
}
