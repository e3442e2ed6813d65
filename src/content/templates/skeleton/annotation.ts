import { ENFORCEABILITY_RULES, type EnforceabilityRule } from '../../enforceability';
import type { ClauseSet } from '../template';

const STATEMENTS: Record<EnforceabilityRule, string> = {
  international:
    'Bu belgenin yerine getirilmesi için 6325 sayılı Kanun’un 17/A maddesi uyarınca icra edilebilirlik şerhi ' +
    'alınması zorunludur. Şerh, taraflardan herhangi birinin talebi üzerine {{annotationCourt}} tarafından ' +
    'verilir.',
  conveyance:
    'Bu anlaşma taşınmazın devrine veya taşınmaz üzerinde sınırlı ayni hak kurulmasına ilişkin hüküm ' +
    'içerdiğinden, 6325 sayılı Kanun’un 17/B-4. maddesi uyarınca icra edilebilirlik şerhi alınması zorunludur. ' +
    'Şerh, taraflardan herhangi birinin talebi üzerine {{annotationCourt}} tarafından verilir; şerhi içeren ' +
    'anlaşma ilam niteliğinde belge sayılır. Şerh verildikten sonra taraflardan her biri, aynı Kanun’un 17/B-6. ' +
    'maddesi uyarınca tapu müdürlüğünden tescil talebinde bulunabilir.',
  compulsory:
    'Bu belge için 6325 sayılı Kanun’un 18/B-3. maddesi uyarınca icra edilebilirlik şerhi alınması zorunludur. ' +
    'Şerh, taraflardan herhangi birinin talebi üzerine {{annotationCourt}} tarafından verilir; şerhi içeren ' +
    'anlaşma ilam niteliğinde belge sayılır.',
  advised:
    'Bu belge icraya konulmadan önce 6325 sayılı Kanun’un 18/2. maddesi uyarınca icra edilebilirlik şerhi ' +
    'alınacaktır. Şerh, taraflardan herhangi birinin talebi üzerine {{annotationCourt}} tarafından verilir; ' +
    'şerhi içeren anlaşma ilam niteliğinde belge sayılır.',
  signedByLawyers:
    'Ticari uyuşmazlığa ilişkin bu belge, tarafların avukatları ile arabulucu tarafından birlikte imzalanmakla, ' +
    '6325 sayılı Kanun’un 18/4. maddesi uyarınca icra edilebilirlik şerhi aranmaksızın ilam niteliğinde belge ' +
    'sayılır.',
  signedByAll:
    'Bu belge, taraflar ve avukatları ile arabulucu tarafından birlikte imzalanmakla, 6325 sayılı Kanun’un ' +
    '18/4. maddesi uyarınca icra edilebilirlik şerhi aranmaksızın ilam niteliğinde belge sayılır.',
  afterHearing:
    'Bu belge, 6325 sayılı Kanun’un 18/2. maddesi uyarınca icra edilebilirlik şerhi verilmesiyle ilam ' +
    'niteliğinde belge sayılır. Şerh, taraflardan herhangi birinin talebi üzerine {{annotationCourt}} tarafından ' +
    'verilir. Uyuşmazlık aile hukukuna ilişkin olduğundan inceleme, aynı Kanun’un 18/3. maddesi uyarınca ' +
    'duruşmalı olarak yapılır.',
  onRequest:
    'Bu belge, 6325 sayılı Kanun’un 18/2. maddesi uyarınca icra edilebilirlik şerhi verilmesiyle ilam ' +
    'niteliğinde belge sayılır. Şerh, taraflardan herhangi birinin talebi üzerine {{annotationCourt}} tarafından ' +
    'verilir.',
};

/**
 * The enforceability clause. Every statement is seeded and one shows, so even a statement that the mediator has
 * reworded gives way when the signers or the terms change.
 */
export const annotation: ClauseSet = {
  key: 'annotation',
  placeholders: {
    enforceabilityRule: {
      kind: 'choice',
      label: 'İcra edilebilirlik kuralı',
      options: ENFORCEABILITY_RULES,
      computed: true,
    },
    annotationCourt: { kind: 'text', label: 'Şerhi verecek mahkeme', computed: true },
  },
  clauses: ENFORCEABILITY_RULES.map((rule) => ({
    key: rule,
    title: 'İcra edilebilirlik',
    when: [{ key: 'enforceabilityRule', is: [rule] }],
    text: STATEMENTS[rule],
  })),
};
