import { AGREEMENT_SETS } from '../../content/templates/catalogue';
import { CAPACITIES_BY_TYPE } from '../../domain/capacity';
import { MONTH_NAMES } from '../../domain/day';
import { plainLetters } from './Passage';

/** Words that name nobody, and that the bundled clauses may happen not to use. */
const MORE_WORDS = `
  pazartesi salı çarşamba perşembe cuma cumartesi pazar bayram bayramı
  av dr sayın bay bayan bey hanım başvurucu başvuran davacı davalı
  türkiye cumhuriyet cumhuriyeti merkez yargıtay danıştay anayasa asliye bölge adliye resmi gazete devlet
  tbk tmk ttk tck hmk iik kmk huak tkhk kvkk kdv ötv mtv tüfe üfe yi tüik tcmb sgk işkur dask uyap uets kep
  ptt eft fast atm pos sms whatsapp iban tc tckn vkn mersis tl usd eur gbp
  ltd şti limited anonim şirketi sanayi san ticaret tic inşaat gıda tekstil turizm otomotiv lojistik nakliyat
  pazarlama gayrimenkul holding bankası belediyesi mahalle cadde sokak`;

/** Common first names that are no ordinary word, and so are names with or without a capital. */
export const FIRST_NAMES = `
  abdullah adem ahmet ali ayhan aynur aysel ayşe ayten bekir berna burak burcu büşra canan cem cemal cengiz derya
  ebru ece elif emine emre enes ercan erkan ersin esra fadime fatih fatma ferhat filiz furkan gamze gizem
  gökhan gülşen hacer hakan halil hasan hatice havva hülya hüseyin ibrahim ilker irem ismail kadir kemal kenan kerem
  kübra leyla mahmut mehmet meltem mert merve meryem muhammed murat musa mustafa necati nermin nihat nuray nurten
  oğuz orhan osman ömer özge özlem pınar rabia recep salih seda selim selin selma sema serkan serpil sevim sibel sinan
  songül süleyman şerife şule tolga tuğba volkan yasemin yasin yunus yusuf zehra zeynep`;

const STEM_LENGTH = 5;

interface Vocabulary {
  words: Set<string>;
  stems: Set<string>;
}

function buildVocabulary(): Vocabulary {
  const bundled = AGREEMENT_SETS.flatMap(({ clauses }) =>
    clauses.flatMap(({ title, text }) => [title, text]),
  );
  const spellings = [...bundled, ...Object.values(CAPACITIES_BY_TYPE).flat(), ...MONTH_NAMES, MORE_WORDS]
    .join(' ')
    .replace(/\{\{[\w.]+/g, ' ')
    .split(' ');
  const words = plainLetters([...new Set(spellings)].join(' ')).match(/[a-z]+/g) ?? [];
  return { words: new Set(words), stems: new Set(words.map((word) => word.slice(0, STEM_LENGTH))) };
}

let vocabulary: Vocabulary | undefined;

/** Whether agreements use this very word, given in `plainLetters`. */
export function isOrdinary(word: string): boolean {
  vocabulary ??= buildVocabulary();
  return word.length === 1 || vocabulary.words.has(word);
}

/** Whether agreements use this word, or its stem with other suffixes. */
export function isFamiliar(word: string): boolean {
  vocabulary ??= buildVocabulary();
  return isOrdinary(word) || (word.length > STEM_LENGTH && vocabulary.stems.has(word.slice(0, STEM_LENGTH)));
}
