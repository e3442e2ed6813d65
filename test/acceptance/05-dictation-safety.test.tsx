import { fireEvent, screen } from '@testing-library/react-native';
import { SPEECH_SYSTEMS } from '../../dev/standIns/scriptedRecogniser';
import { settle, tap, typeInto, wait } from '../support/screens';
import { inFileEditor, pause, say } from '../support/speech';

const PHRASES = [
  'kiralananın ihtiyaç nedeniyle tahliyesi ile',
  'depozitonun kiracıya faiziyle birlikte iadesi virgül',
  'son üç aya ait ödenmemiş kira ve aidat borçlarının',
  'taksitler hâlinde ödenmesi istenmektedir nokta',
  'taraflar ayrıca mutfak dolaplarındaki hasarın giderilmesini',
  'taraflar adına kayıtlı aboneliklerin devrini ve anahtarların teslim gününü görüşmek istemektedir nokta',
];

const FORTY_WORDS =
  'Kiralananın ihtiyaç nedeniyle tahliyesi ile depozitonun kiracıya faiziyle birlikte iadesi, son üç aya ait ' +
  'ödenmemiş kira ve aidat borçlarının taksitler hâlinde ödenmesi istenmektedir. Taraflar ayrıca mutfak ' +
  'dolaplarındaki hasarın giderilmesini taraflar adına kayıtlı aboneliklerin devrini ve anahtarların teslim ' +
  'gününü görüşmek istemektedir.';

describe.each(SPEECH_SYSTEMS)('with the microphone on %s', (system) => {
  test('a subject of forty words, spoken with pauses, is saved whole', async () => {
    const { app, savedSubject } = await inFileEditor(system);

    await tap('Uyuşmazlık konusu: dikte et');
    for (const phrase of PHRASES) {
      await pause(app);
      await say(app, phrase);
    }
    await tap('Dikteyi durdur');

    expect(screen.getByLabelText('Uyuşmazlık konusu')).toHaveDisplayValue(FORTY_WORDS);
    expect(await savedSubject()).toBe(FORTY_WORDS);
  });

  test('autosave runs in mid-sentence, and the dictation goes on', async () => {
    const { app, savedSubject } = await inFileEditor(system);

    await tap('Uyuşmazlık konusu: dikte et');
    await say(app, 'kiralananın tahliyesi ile');
    await pause(app);
    await say(app, 'depozitonun');

    expect(await savedSubject()).toBe('Kiralananın tahliyesi ile');
    expect(screen.getByText('Kiralananın tahliyesi ile depozitonun')).toBeOnTheScreen();
  });
});

describe('with the keyboard’s own dictation', () => {
  test('autosave in mid-sentence does not draw the field again', async () => {
    const { savedSubject } = await inFileEditor();
    await typeInto('Uyuşmazlık konusu', 'Kiralananın ihtiyaç\uFFFC');
    const { props } = screen.getByLabelText('Uyuşmazlık konusu');

    await wait(3000);
    await settle();

    expect(await savedSubject()).toBe('Kiralananın ihtiyaç');
    expect(screen.getByLabelText('Uyuşmazlık konusu').props).toBe(props);
  });

  test('the full text is saved after blur', async () => {
    const { savedSubject } = await inFileEditor();
    await typeInto('Uyuşmazlık konusu', FORTY_WORDS.slice(0, 100));
    await wait(3000);

    await typeInto('Uyuşmazlık konusu', FORTY_WORDS);
    fireEvent(screen.getByLabelText('Uyuşmazlık konusu'), 'blur');
    await settle();

    expect(await savedSubject()).toBe(FORTY_WORDS);
  });
});
