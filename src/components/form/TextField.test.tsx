import { fireEvent, screen } from '@testing-library/react-native';
import { inAgreementEditor } from '../../../test/support/draftScreens';
import { meanwhile, tap, toggle, typeInto } from '../../../test/support/screens';
import { inFileEditor, pause, say } from '../../../test/support/speech';
import { changePreferences } from '../../stores/preferencesStore';

const MICROPHONE = 'Uyuşmazlık konusu: dikte et';
const subject = () => screen.getByLabelText('Uyuşmazlık konusu');

async function inMidSentence() {
  const editor = await inFileEditor();
  await tap(MICROPHONE);
  await say(editor.app, 'kiralananın tahliyesi');
  return editor;
}

async function dictateAt(selection, phrase) {
  const { app } = await inFileEditor('ios18', 'Kira borcunun ödenmesi');
  fireEvent(subject(), 'focus');
  fireEvent(subject(), 'selectionChange', { nativeEvent: { selection } });
  await tap(MICROPHONE);
  await say(app, phrase);
  await tap('Dikteyi durdur');
}

test('what was typed is still the input’s own text when the theme turns dark', async () => {
  const { app } = await inFileEditor('ios18', 'Kira');
  await typeInto('Uyuşmazlık konusu', 'Kira borcu');

  await meanwhile(() => changePreferences(app, { theme: 'dark' }));

  expect(subject()).toHaveProp('defaultValue', 'Kira borcu');
});

test('the button over an iPhone’s keypad is in Turkish', async () => {
  await inFileEditor();
  for (const name of ['Geri', 'Oturum ekle']) await tap(name);

  expect(screen.getByLabelText('Süre')).toHaveProp('inputAccessoryViewButtonLabel', 'Sonraki');
});

test('dictated words go in at the cursor', async () => {
  await dictateAt({ start: 4, end: 4 }, 've aidat');

  expect(subject()).toHaveDisplayValue('Kira ve aidat borcunun ödenmesi');
});

test('dictated words replace a selection', async () => {
  await dictateAt({ start: 0, end: 4 }, 'aidat');

  expect(subject()).toHaveDisplayValue('Aidat borcunun ödenmesi');
});

test('a dictation that hears nothing leaves what was typed', async () => {
  await inFileEditor();
  await typeInto('Uyuşmazlık konusu', 'Kira borcu');

  await tap(MICROPHONE);
  await tap('Dikteyi durdur');

  expect(subject()).toHaveDisplayValue('Kira borcu');
});

test('saving in mid-sentence waits for the last words', async () => {
  const { recogniser, savedSubject } = await inMidSentence();
  const { stop } = recogniser.native;
  recogniser.native.stop = () => {
    recogniser.hear('istenmektedir');
    stop();
  };

  await tap('Kaydet');

  expect(await savedSubject()).toBe('Kiralananın tahliyesi istenmektedir');
});

test('moving to another field turns the microphone off', async () => {
  const { recogniser } = await inMidSentence();

  await typeInto('Büro dosya no', '2027/42');

  expect(recogniser.isListening()).toBe(false);
});

test('the last words for a representative who is removed do not land in the next one’s name', async () => {
  const { app } = await inFileEditor();
  for (const name of ['Geri', 'Taraf ekle', 'Vekil veya temsilci ekle', 'Temsilcinin adı soyadı: dikte et'])
    await tap(name);
  await say(app, 'deniz');
  await tap('Vekil veya temsilci ekle');

  await meanwhile(() => fireEvent.press(screen.getAllByLabelText('Bu taraftan kaldır')[0]));

  expect(screen.getByLabelText('Temsilcinin adı soyadı')).toHaveDisplayValue('');
});

test('a clause can be dictated through a pause in which its draft is saved', async () => {
  const { app, storedClauses } = await inAgreementEditor();
  await tap('Madde ekle');
  await tap(/Kendi madde/);

  await tap('Madde metni: dikte et');
  await say(app, 'aidatı kiracı');
  await pause(app);
  await say(app, 'öder nokta');
  await tap('Tamam');

  expect((await storedClauses()).map(({ text }) => text)).toContain('Aidatı kiracı öder.');
});

describe('what was heard is kept, and the mediator is told,', () => {
  test('when a call comes', async () => {
    const { recogniser } = await inMidSentence();

    await meanwhile(() => recogniser.end('interrupted'));

    expect(subject()).toHaveDisplayValue('Kiralananın tahliyesi');
    expect(screen.getByText(/^Bir arama .* dikte durdu/)).toBeOnTheScreen();
  });

  test('when the app is left', async () => {
    const { app, savedSubject } = await inMidSentence();

    await meanwhile(() => app.services.lifecycle.become('background'));

    expect(await savedSubject()).toBe('Kiralananın tahliyesi');
    expect(screen.getByText(/^Uygulamadan ayrıldığınız için dikte durdu/)).toBeOnTheScreen();
  });

  test('when the screen is left', async () => {
    const { savedSubject } = await inMidSentence();

    await tap('Geri');

    expect(await savedSubject()).toBe('Kiralananın tahliyesi');
    expect(screen.getByText(/^Ekrandan ayrıldığınız için dikte durdu/)).toBeOnTheScreen();
  });

  test('when the permission is refused', async () => {
    const { recogniser } = await inMidSentence();
    await tap('Dikteyi durdur');
    recogniser.settings.permitted = false;

    await tap(MICROPHONE);

    expect(subject()).toHaveDisplayValue('Kiralananın tahliyesi');
    expect(screen.getByText(/^Dikte için gereken izin verilmedi/)).toBeOnTheScreen();
  });
});

describe('where speech is recognised', () => {
  const onDevice = ({ starts }) => starts.map((options) => options.requiresOnDeviceRecognition);

  async function tapMicrophoneWith(turkish) {
    const { recogniser } = await inFileEditor();
    recogniser.settings.turkish = turkish;
    await tap(MICROPHONE);
    return recogniser;
  }

  test('on the device, where it has Turkish', async () => {
    expect(onDevice(await tapMicrophoneWith('installed'))).toEqual([true]);
  });

  test('nowhere, where it lacks Turkish, until the mediator has chosen', async () => {
    const recogniser = await tapMicrophoneWith('unsupported');

    expect(screen.getByText('Telefonda Türkçe dikte yok')).toBeOnTheScreen();
    expect(onDevice(recogniser)).toEqual([]);
  });

  test('online, once the mediator agrees', async () => {
    const recogniser = await tapMicrophoneWith('unsupported');

    await tap('Çevrimiçi dikteye izin ver');

    expect(screen.getByText('Dinleniyor… (çevrimiçi)')).toBeOnTheScreen();
    expect(onDevice(recogniser)).toEqual([false]);
  });

  test('on the device, once Turkish has been downloaded', async () => {
    const recogniser = await tapMicrophoneWith('downloadable');

    await tap('Türkçe paketini indir');
    await tap(MICROPHONE);

    expect(onDevice(recogniser)).toEqual([true]);
  });

  test('the mediator is asked again after taking the consent back in Settings', async () => {
    await tapMicrophoneWith('unsupported');
    for (const name of ['Çevrimiçi dikteye izin ver', 'Geri', 'Geri', 'Ayarlar']) await tap(name);

    await toggle('Çevrimiçi dikte', false);
    for (const name of ['Dosyalar', 'Yeni dosya', MICROPHONE]) await tap(name);

    expect(screen.getByText('Telefonda Türkçe dikte yok')).toBeOnTheScreen();
  });
});
