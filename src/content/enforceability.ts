import type { CaseFile } from '../domain/caseFile';
import { fallsUnder18B } from './references';

/** How an agreement comes to count as a judgment. All but the two `signedBy` rules need the court's annotation. */
export const ENFORCEABILITY_RULES = [
  'international',
  'conveyance',
  'compulsory',
  'advised',
  'signedByLawyers',
  'signedByAll',
  'afterHearing',
  'onRequest',
] as const;
export type EnforceabilityRule = (typeof ENFORCEABILITY_RULES)[number];

export interface EnforceabilityFacts {
  file: Pick<CaseFile, 'kind' | 'type' | 'subTopics'>;
  /** It falls under the UN convention on international settlements. */
  international: boolean;
  /** It transfers land or creates a right on it. `perhaps`: the mediator's own words speak of land. */
  conveysLand: 'yes' | 'perhaps' | 'no';
  /** What is let or shared. An estate that lists no parcel is `unknown`: its assets are free text. */
  property: 'land' | 'movables' | 'unknown';
  suitPending: boolean;
  everyPartySigns: boolean;
  everyPartysLawyerSigns: boolean;
  mediatorCity: string;
}

/** The first rule that matches applies (6325 md. 17/A, 17/B-4, 18/B-3, 18/4, 18/3, 18/2). */
export function enforceabilityRuleOf(facts: EnforceabilityFacts): EnforceabilityRule {
  const { file, conveysLand, everyPartySigns, everyPartysLawyerSigns } = facts;
  if (facts.international) return 'international';
  if (conveysLand === 'yes') return 'conveyance';
  // Whether md. 18/B-3 reaches a voluntary agreement is unsettled, so none says that it needs no annotation.
  if (fallsUnder18B(file)) return file.kind === 'precondition' ? 'compulsory' : 'advised';
  if (conveysLand === 'perhaps') return 'advised';
  if (everyPartysLawyerSigns && file.type === 'commercial') return 'signedByLawyers';
  if (everyPartysLawyerSigns && everyPartySigns) return 'signedByAll';
  return file.type === 'family' ? 'afterHearing' : 'onRequest';
}

const COURT_OF_THE_LAND = 'taşınmazın bulunduğu yer sulh hukuk mahkemesi';
const COMPETENT_COURT = 'yetkili sulh hukuk mahkemesi';

function courtOfTheMediator(city: string): string {
  return `arabulucunun görev yaptığı yer ${city && `(${city}) `}sulh hukuk mahkemesi`;
}

/** The court that gives the annotation; empty where none is needed. */
export function annotationCourtOf(facts: EnforceabilityFacts): string {
  switch (enforceabilityRuleOf(facts)) {
    case 'international':
      return 'asliye ticaret mahkemesi';
    case 'conveyance':
      return COURT_OF_THE_LAND;
    case 'compulsory':
      if (facts.property === 'unknown') return COMPETENT_COURT;
      return facts.property === 'movables' ? courtOfTheMediator(facts.mediatorCity) : COURT_OF_THE_LAND;
    case 'advised':
      return COMPETENT_COURT;
    case 'afterHearing':
    case 'onRequest':
      return facts.suitPending ? 'davanın görüldüğü mahkeme' : courtOfTheMediator(facts.mediatorCity);
    case 'signedByLawyers':
    case 'signedByAll':
      return '';
  }
}
