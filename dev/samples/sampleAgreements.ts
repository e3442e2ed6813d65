import { placeholderOf, subTopicsFor } from '../../src/content/templates/catalogue';
import { sharedSubTopics } from '../../src/content/templates/shared';
import type { Condition, SubTopic } from '../../src/content/templates/template';
import { renderAgreement, type Agreement } from '../../src/documents/agreement/renderAgreement';
import { FILE_KINDS, type DisputeType, type FileKind } from '../../src/domain/caseFile';
import { fold } from '../../src/domain/turkishText';
import { ofKind } from '../../src/domain/value';
import { sampleDossier } from './sampleDossier';
import { seededDraft, withBlanksFilled, withOptionalClauses } from './sampleDraft';
import type { Scenario, TypeScenarios } from './scenario';
import { SCENARIOS } from './values';
import { sharedValues, SURETY_AND_SPOUSE } from './values/shared';

interface SampleAgreement {
  /** `precondition-rent-agreement-eviction` */
  name: string;
  agreement: Agreement;
}

/** The options chosen, by key. */
type Branch = Record<string, string>;

function branchesWhere(conditions: readonly Condition[]): Branch[] {
  const [first, ...rest] = conditions;
  if (!first) return [{}];
  if (!('is' in first) || placeholderOf(first.key).computed) return branchesWhere(rest);
  return first.is.flatMap((option) =>
    branchesWhere(rest).map((branch) => ({ [first.key]: option, ...branch })),
  );
}

/** Enough branches to show every clause of the sub-topic, and those of its base that no scenario shows already. */
function branchesOf({ clauses, base }: SubTopic, scenarios: TypeScenarios): Branch[] {
  const branchesIn = (some: SubTopic['clauses']) => some.flatMap(({ when = [] }) => branchesWhere(when));
  const isShown = (branch: Branch) =>
    [scenarios, ...Object.values(scenarios.bySubTopic)].some((scenario) =>
      Object.entries(branch).every(([key, option]) => scenario?.values?.[key] === option),
    );
  return [...branchesIn(clauses), ...branchesIn(base?.clauses ?? []).filter((branch) => !isShown(branch))];
}

function suffixOf(branch: Branch): string {
  return fold(['all', ...Object.values(branch)].join(' ')).replace(/\W+/g, '-');
}

function valuesIn(branch: Branch, { withOptional, byOption }: Scenario): Scenario['values'] {
  return Object.values(branch).reduce((values, option) => ({ ...values, ...byOption?.[option] }), {
    ...withOptional,
  });
}

/** With a `branch`, the optional clauses are in as well. */
function sampleAgreement(kind: FileKind, type: DisputeType, subTopic: SubTopic, branch?: Branch): Agreement {
  const scenarios = SCENARIOS[type];
  const needsDebt =
    sharedSubTopics.includes(subTopic) && !subTopic.conflicts.includes(scenarios.debtSubTopic);
  const mainKey = needsDebt ? scenarios.debtSubTopic : subTopic.key;
  const own: Scenario = scenarios.bySubTopic[mainKey] ?? {};

  const { parties, subject = '', claims = [] } = { ...scenarios, ...own };
  const hasSurety = subTopic.key === 'security' && (branch?.securityKind ?? 'kefalet') === 'kefalet';
  const file = { kind, type, subject, claims, subTopics: [...new Set([mainKey, subTopic.key])] };
  const joining = Object.values(branch ?? {}).flatMap((option) => own.joinedBy?.[option] ?? []);
  const dossier = sampleDossier(file, [...parties, ...joining, ...(hasSurety ? SURETY_AND_SPOUSE : [])]);

  const values = {
    ...scenarios.values,
    ...own.values,
    ...(branch && { ...valuesIn(branch, scenarios), ...valuesIn(branch, own), ...branch }),
  };
  const { valueOf } = renderAgreement(seededDraft(dossier, values));
  const idsOf = (key: string) => ofKind('party', valueOf(key))?.partyIds ?? null;
  const shared = sharedValues(idsOf('debtor'), idsOf('creditor'), branch);
  const draft = seededDraft(dossier, { ...shared, ...values });

  return renderAgreement(withBlanksFilled(branch ? withOptionalClauses(draft) : draft));
}

/** One agreement for each sub-topic of the type in each kind, with every blank filled. */
export function sampleAgreements(type: DisputeType, { everyBranch = false } = {}): SampleAgreement[] {
  return FILE_KINDS.flatMap((kind) =>
    subTopicsFor(type).flatMap((subTopic) => {
      const name = `${kind}-${type}-agreement-${subTopic.key}`;
      // A shared sub-topic's branches read the same in every type, so they are written for one.
      const hasBranches = everyBranch && (type === 'other' || !sharedSubTopics.includes(subTopic));
      const branches = hasBranches ? [{}, ...branchesOf(subTopic, SCENARIOS[type])] : [];
      const bySuffix = new Map(branches.map((branch) => [suffixOf(branch), branch]));
      return [
        { name, agreement: sampleAgreement(kind, type, subTopic) },
        ...[...bySuffix].map(([suffix, branch]) => ({
          name: `${name}-${suffix}`,
          agreement: sampleAgreement(kind, type, subTopic, branch),
        })),
      ];
    }),
  );
}
