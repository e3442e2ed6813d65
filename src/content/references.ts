import type { CaseFile } from '../domain/caseFile';
import { concernsContractFarming, concernsFarmland } from '../domain/deadline';
import { joinWithAnd } from '../domain/turkishText';

/** Each name is in the genitive, as it stands before an article. */
const LAW_NAMES = {
  4857: 'İş Kanunu’nun',
  5488: 'Tarım Kanunu’nun',
  6102: 'Türk Ticaret Kanunu’nun',
  6325: 'Hukuk Uyuşmazlıklarında Arabuluculuk Kanunu’nun',
  6502: 'Tüketicinin Korunması Hakkında Kanun’un',
  7036: 'İş Mahkemeleri Kanunu’nun',
  regulation: 'Hukuk Uyuşmazlıklarında Arabuluculuk Kanunu Yönetmeliği’nin',
} as const;
type Law = keyof typeof LAW_NAMES;

type Matter = Pick<CaseFile, 'kind' | 'type' | 'subTopics'>;
type Applies = (matter: Matter) => boolean;

/** Leases, condominiums, neighbours and partition, on a farm too. */
export function fallsUnder18B(matter: Pick<Matter, 'type' | 'subTopics'>): boolean {
  return matter.type === 'rent' || matter.type === 'coownership' || concernsFarmland(matter);
}

const always: Applies = () => true;
const voluntary: Applies = ({ kind }) => kind === 'voluntary';
const precondition: Applies = ({ kind }) => kind === 'precondition';
const reinstatement: Applies = ({ type, subTopics }) =>
  type === 'labour' && subTopics.includes('reinstatement');

// Each of these holds in a precondition file only, so a voluntary document never cites their articles.
const labour: Applies = (matter) => precondition(matter) && matter.type === 'labour';
const notLabour: Applies = (matter) => precondition(matter) && matter.type !== 'labour';
const commercial: Applies = (matter) => precondition(matter) && matter.type === 'commercial';
const consumer: Applies = (matter) => precondition(matter) && matter.type === 'consumer';
const contractFarming: Applies = (matter) => precondition(matter) && concernsContractFarming(matter);
const under18B: Applies = (matter) => precondition(matter) && fallsUnder18B(matter);
const generalPeriod: Applies = (matter) =>
  notLabour(matter) && !commercial(matter) && !contractFarming(matter);

/** For each thing that a document states: in which files it cites which law, and that law's articles. */
const REFERENCES = {
  basis: [
    [labour, 7036, ['3']],
    [commercial, 6102, ['5/A']],
    [consumer, 6502, ['73/A']],
    [contractFarming, 5488, ['13']],
    [notLabour, 6325, ['18/A']],
    [under18B, 6325, ['18/B']],
  ],
  period: [
    [labour, 7036, ['3/10']],
    [commercial, 6102, ['5/A-2']],
    [contractFarming, 5488, ['13/2-e']],
    [generalPeriod, 6325, ['18/A-9']],
  ],
  determination: [[voluntary, 6325, ['13/1', '14']]],
  invitation: [
    [labour, 7036, ['3/2', '3/8', '3/12', '3/13', '3/14', '3/17', '3/18']],
    [notLabour, 6325, ['18/A-2', '18/A-7', '18/A-11', '18/A-12', '18/A-13', '18/A-15']],
    [consumer, 6502, ['73/A-2', '73/A-3']],
  ],
  information: [
    [always, 6325, ['3', '4', '5', '11', '15']],
    [voluntary, 6325, ['16']],
  ],
  finalRecord: [
    [always, 6325, ['17']],
    [labour, 7036, ['3/11']],
    [notLabour, 6325, ['18/A-10']],
  ],
  absence: [
    [labour, 7036, ['3/12']],
    [notLabour, 6325, ['18/A-11']],
  ],
  venue: [
    [labour, 7036, ['3/9']],
    [notLabour, 6325, ['18/A-8']],
  ],
  partialAgreement: [[precondition, 'regulation', ['25/7']]],
  agreement: [
    [always, 6325, ['18']],
    [reinstatement, 4857, ['21']],
  ],
  fee: [
    [voluntary, 6325, ['7/2']],
    [labour, 7036, ['3/13']],
    [notLabour, 6325, ['18/A-12']],
  ],
  ministryFee: [
    [labour, 7036, ['3/14']],
    [notLabour, 6325, ['18/A-13']],
    [consumer, 6502, ['73/A-3']],
    [precondition, 'regulation', ['26']],
  ],
  consumersShare: [
    [consumer, 6325, ['18/A-12']],
    [consumer, 6502, ['73/A-3']],
  ],
} satisfies Record<string, [Applies, Law, string[]][]>;

type ReferenceTopic = keyof typeof REFERENCES;

/** `brief` leaves a law's name out, for a document that has given it once. */
type Naming = 'full' | 'brief';

function nameOf(law: Law, naming: Naming): string {
  if (law === 'regulation') return LAW_NAMES.regulation;
  return `${law} sayılı ${naming === 'full' ? LAW_NAMES[law] : 'Kanun’un'}`;
}

function articlesInWords(articles: readonly string[]): string {
  const numbers = joinWithAnd(articles).replace(/\d$/, '$&.');
  return `${numbers} ${articles.length === 1 ? 'maddesi' : 'maddeleri'}`;
}

/**
 * A phrase that stands before "uyarınca": `7036 sayılı İş Mahkemeleri Kanunu’nun 3. maddesi`. It is empty where
 * the topic has no article for this file, as the basis has none in a voluntary one.
 */
export function referencesOn(topic: ReferenceTopic, matter: Matter, naming: Naming = 'full'): string {
  const articlesByLaw = new Map<Law, string[]>();
  for (const [applies, law, articles] of REFERENCES[topic]) {
    if (applies(matter)) articlesByLaw.set(law, [...(articlesByLaw.get(law) ?? []), ...articles]);
  }
  const citations = [...articlesByLaw].map(
    ([law, articles]) => `${nameOf(law, naming)} ${articlesInWords(articles)}`,
  );
  return citations.length === 2 ? citations.join(' ile ') : joinWithAnd(citations);
}
