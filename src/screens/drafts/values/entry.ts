import type { ZodType } from 'zod';
import * as rules from '../../../components/form/rules';
import { formatShare, parseShare } from '../../../domain/fraction';
import { formatIban } from '../../../domain/iban';
import { formatAmount } from '../../../domain/money';
import {
  formatQuantity,
  parseCount,
  parseDecimal,
  parsePercent,
  type QuantityProblem,
} from '../../../domain/quantity';
import { tidyLine } from '../../../domain/turkishText';
import {
  choiceValue,
  dateValue,
  moneyValue,
  partyValue,
  textValue,
  type Currency,
  type SimpleValue,
} from '../../../domain/value';
import { i18n } from '../../../i18n';

/** A simple value as its input holds it. Each kind uses the fields that it needs. */
export interface Entry {
  /** What was typed, or the day or option that was picked. */
  text: string;
  currency: Currency;
  bank: string;
  holder: string;
  partyIds: string[];
}

export const EMPTY_ENTRY: Entry = { text: '', currency: 'TRY', bank: '', holder: '', partyIds: [] };

/** An empty entry has neither. */
interface EntryReading {
  value?: SimpleValue;
  error?: string;
}

export function entryFrom(value: SimpleValue | undefined): Entry {
  const withText = (text: string) => ({ ...EMPTY_ENTRY, text });
  switch (value?.kind) {
    case undefined:
      return EMPTY_ENTRY;
    case 'text':
      return withText(value.text);
    case 'choice':
      return withText(value.option);
    case 'date':
      return withText(value.day);
    case 'count':
      return withText(formatQuantity(value.count));
    case 'decimal':
      return withText(formatQuantity(value.decimal));
    case 'percent':
      return withText(formatQuantity(value.basisPoints / 100));
    case 'share':
      return withText(formatShare(value.share));
    case 'money':
      return { ...withText(formatAmount(value.amount)), currency: value.currency };
    case 'iban':
      return { ...withText(formatIban(value.iban)), bank: value.bank, holder: value.holder };
    case 'party':
      return { ...EMPTY_ENTRY, partyIds: value.partyIds };
  }
}

function readByRule<T>(
  rule: ZodType<T, string>,
  text: string,
  read: (parsed: T) => EntryReading,
): EntryReading {
  const parsed = rule.safeParse(text);
  return parsed.success ? read(parsed.data) : { error: parsed.error.issues[0]?.message };
}

function readAccount(iban: string, entry: Entry): EntryReading {
  const [bank, holder] = [tidyLine(entry.bank), tidyLine(entry.holder)];
  if (iban) return { value: { kind: 'iban', iban, bank, holder } };
  return bank || holder ? { error: i18n.t('drafts.value.ibanRequired') } : {};
}

function readShare(text: string): EntryReading {
  const parsed = parseShare(text);
  if ('share' in parsed) return { value: { kind: 'share', ...parsed } };
  return parsed.problem === 'empty' ? {} : { error: i18n.t(`drafts.invalid.share.${parsed.problem}`) };
}

function quantityFault({ problem }: { problem: QuantityProblem }): EntryReading {
  return problem === 'empty' ? {} : { error: i18n.t(`drafts.invalid.quantity.${problem}`) };
}

export function readEntry(kind: SimpleValue['kind'], entry: Entry = EMPTY_ENTRY): EntryReading {
  const { text, currency, partyIds } = entry;
  switch (kind) {
    case 'text':
      return readByRule(rules.paragraphs, text, (tidy) => (tidy ? { value: textValue(tidy) } : {}));
    case 'choice':
      return text ? { value: choiceValue(text) } : {};
    case 'date':
      return text ? { value: dateValue(text) } : {};
    case 'party':
      return partyIds.length > 0 ? { value: partyValue(partyIds) } : {};
    case 'money':
      return readByRule(rules.optionalMoney, text, (amount) =>
        amount === null ? {} : { value: moneyValue({ amount, currency }) },
      );
    case 'iban':
      return readByRule(rules.iban, text, (iban) => readAccount(iban, entry));
    case 'share':
      return readShare(text);
    case 'count': {
      const parsed = parseCount(text);
      return 'problem' in parsed ? quantityFault(parsed) : { value: { kind, ...parsed } };
    }
    case 'decimal': {
      const parsed = parseDecimal(text);
      return 'problem' in parsed ? quantityFault(parsed) : { value: { kind, ...parsed } };
    }
    case 'percent': {
      const parsed = parsePercent(text);
      return 'problem' in parsed ? quantityFault(parsed) : { value: { kind, ...parsed } };
    }
  }
}
