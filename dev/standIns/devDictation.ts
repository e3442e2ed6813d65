import { createScriptedDictation } from './scriptedRecogniser';

const PAUSE = '…';
const SPEECH = [
  'kiralananın ihtiyaç nedeniyle tahliyesi ile',
  'depozitonun kiracıya iadesi nokta',
  'taraflar tahliye tarihini virgül',
  'aidat borcunu ve sayaç devrini de görüşmek istemektedir nokta',
].flatMap((phrase) => [...phrase.split(' '), PAUSE, PAUSE]);

const WORD_MS = 350;

/** Whenever it listens, it hears the same two sentences. No microphone is opened. */
export const devDictation = createScriptedDictation();

const { recogniser } = devDictation;
let nextWord: ReturnType<typeof setTimeout> | undefined;

function speakFrom(index: number) {
  const word = SPEECH[index];
  if (!word) return;
  nextWord = setTimeout(() => {
    if (word === PAUSE) recogniser.pause();
    else recogniser.hear(word);
    speakFrom(index + 1);
  }, WORD_MS);
}

recogniser.native.addListener('audiostart', () => speakFrom(0));
recogniser.native.addListener('end', () => clearTimeout(nextWord));
