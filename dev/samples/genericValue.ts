import type { Column, Placeholder } from '../../src/content/templates/template';
import type { Agreement } from '../../src/documents/agreement/renderAgreement';
import { monthlyInstalments } from '../../src/domain/monthlyInstalments';
import { lowerTr } from '../../src/domain/turkishText';
import { ofKind, partyIdsIn } from '../../src/domain/value';
import type { Shorthand } from './scenario';

const GIVING_SIDE = /^(payer|from)$|Payer$|Bearer$/;

/** For a blank that no scenario fills: a value that fits its kind, and nothing more. */
export function genericValue(
  key: string,
  placeholder: Placeholder | Column,
  agreement: Agreement,
): Shorthand {
  const firstIn = (role: string) =>
    agreement.dossier.parties.find((party) => party.role === role)?.id ?? null;

  switch (placeholder.kind) {
    case 'text':
    case 'choice':
      return placeholder.options?.[0] ?? `örnek ${lowerTr(placeholder.label)}`;
    case 'count':
    case 'decimal':
    case 'percent':
      return 5;
    case 'money':
      return 10_000;
    case 'date':
      return '2027-02-15';
    case 'share':
      return '1/2';
    case 'party':
      return firstIn(GIVING_SIDE.test(key) ? 'respondent' : 'applicant');
    case 'iban': {
      const payee = agreement.valueOf(key === 'creditorIban' ? 'creditor' : key.replace(/Iban$/, 'Payee'));
      return partyIdsIn(payee)[0] ?? firstIn('applicant');
    }
    case 'parcel':
      return {};
    case 'plan': {
      const total = ofKind('money', agreement.valueOf(placeholder.totalFrom))?.amount ?? 0;
      return monthlyInstalments(total, 3, '2027-01-29').map(({ day, amount }) => ({
        day,
        amount: amount / 100,
      }));
    }
    case 'items': {
      const row = Object.fromEntries(
        placeholder.columns.map((column) => [column.key, genericValue(column.key, column, agreement)]),
      );
      return [row, row];
    }
  }
}
