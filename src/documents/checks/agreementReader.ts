import type {
  CheckedClause,
  CheckedKey,
  CheckedSet,
  ChoiceKey,
  KeyOfKind,
  ListKey,
  OptionOf,
} from '../../content/checks/checkedKeys';
import { chosenSubTopics } from '../../content/templates/catalogue';
import { overlap } from '../../domain/overlap';
import { dayIn, ofKind, optionIn, partyIdsIn } from '../../domain/value';
import type { Agreement } from '../agreement/renderAgreement';
import { clausesUsing } from '../draft/renderDraft';

/** These stay true when their clause is deleted or reworded. Any other value counts only while a clause uses it. */
const FACTS: readonly CheckedKey[] = [
  'agreementDate',
  'isFamilyHome',
  'isPrepaid',
  'leaseKind',
  'violenceAlleged',
];

export function agreementReader(agreement: Agreement) {
  const { clauses, dossier } = agreement;
  const value = (key: CheckedKey) => (FACTS.includes(key) ? agreement.valueOf(key) : agreement.values[key]);
  const partyIds = (key: KeyOfKind<'party'>) => partyIdsIn(agreement.valueOf(key));

  return {
    agreement,
    file: dossier.file,
    hasSubTopic: (key: CheckedSet) => chosenSubTopics(dossier.file).some((subTopic) => subTopic.key === key),

    clause: (originKey: CheckedClause) => clauses.find((clause) => clause.originKey === originKey),
    clauseUsing: (key: CheckedKey) => clausesUsing(key, agreement).at(0),
    firstClauseOf: (setKey: CheckedSet) => clauses.find(({ template }) => template?.setKey === setKey),

    value,
    day: (key: KeyOfKind<'date'>) => dayIn(value(key)),
    money: (key: KeyOfKind<'money'>) => ofKind('money', value(key)),
    count: (key: KeyOfKind<'count'>) => ofKind('count', value(key))?.count,
    rows: (key: ListKey) => ofKind('items', value(key))?.items ?? [],
    choice: <Key extends ChoiceKey>(key: Key) => optionIn(value(key)) as OptionOf<Key> | undefined,

    partyIds,
    /** `isAlso('debtor', 'tenant')`: at least one debtor is a tenant. */
    isAlso: (key: KeyOfKind<'party'>, otherKey: KeyOfKind<'party'>) =>
      overlap(partyIds(key), partyIds(otherKey)),
  };
}

export type AgreementReader = ReturnType<typeof agreementReader>;
