import { DISPUTE_TYPES } from '../caseFile';
import type { DisputeType } from '../caseFile';
import { fold } from '../turkishText';

/** Whole words of folded text: `iş` is also inside `ilişki`, and an `iş yeri` is as often rented as worked in. */
const WORDS: Partial<Record<DisputeType, RegExp>> = {
  rent: /\b(?:kira|kiraci|kiralanan(?:in)?|kiranin|tahliye(?:si)?|kat mulkiyeti\w*|komsu(?:luk)?)\b/,
  labour:
    /\b(?:is(?! yer| sahib| makine| ortak| bedel)|isci(?:lik)?|isveren|ise iade|kidem|ihbar tazminati|fazla mesai)\b/,
  commercial: /\b(?:ticari|ticaret)\b/,
  consumer: /\btuketici(?:nin|yi)?\b/,
  coownership: /\b(?:(?:ortakligin|paydasligin) giderilmesi\w*|izale-?i suyu)\b/,
  family: /\b(?:aile|nafaka(?:si)?|mal rejimi\w*|bosanma|ziynet)\b/,
  agricultural: /\b(?:tarim|tarimsal)\b/,
};

/** The type that the first telling text names. Where it names several, the later texts choose among those. */
export function proposeType(texts: readonly string[]): DisputeType | null {
  let candidates: readonly DisputeType[] = DISPUTE_TYPES;
  for (const text of texts.map(fold)) {
    const named = candidates.filter((type) => WORDS[type]?.test(text));
    if (named.length > 0) candidates = named;
  }
  return candidates.length === 1 ? (candidates[0] ?? null) : null;
}
