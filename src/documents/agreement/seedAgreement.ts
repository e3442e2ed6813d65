import { chosenSubTopics, OWN_SUB_TOPICS, withBases } from '../../content/templates/catalogue';
import { endingSets, extraTerms, freeTerms, opening } from '../../content/templates/skeleton';
import type { ClauseSet } from '../../content/templates/template';
import { textIn } from '../../domain/value';
import type { DraftSource } from '../draft/renderDraft';
import { reseed, type Reseeding, type SeededDocument } from '../draft/reseed';

type Source = Pick<DraftSource, 'dossier' | 'clauses' | 'values'>;

/** These speak of a debt and state none. */
const ACCESSORY_SUB_TOPICS = ['paymentDefault', 'security'];

function agreementSets({ dossier: { file }, values }: Source): ClauseSet[] {
  const chosen = chosenSubTopics(file);
  const own = OWN_SUB_TOPICS[file.type];

  // With none of the type's own sub-topics, the agreement still opens with the type's usual facts.
  const usualBase = own.some((subTopic) => chosen.includes(subTopic)) ? undefined : own[0]?.base;
  const statesNoDuty = chosen.every(({ key }) => ACCESSORY_SUB_TOPICS.includes(key));
  const needsFreeTerms = statesNoDuty || Boolean(textIn(values.agreedTerms));

  return [
    opening,
    ...(usualBase ? [usualBase] : []),
    ...(needsFreeTerms ? [freeTerms] : []),
    ...withBases(chosen),
    extraTerms,
    ...endingSets,
  ];
}

/** Seeds a new agreement, or brings a draft in step with its file. It changes nothing in a draft that is in step. */
export function seedAgreement(document: SeededDocument, source: Source): Reseeding {
  return reseed(
    document,
    source.clauses,
    agreementSets(source).map(({ key }) => key),
  );
}
