import { z } from 'zod';
import { isValidIban, normaliseIban } from '../../domain/iban';
import { parseMoney } from '../../domain/money';
import { splitPhones } from '../../domain/phones';
import { tidyLine } from '../../domain/turkishText';
import { i18n } from '../../i18n';

// Each kind of input has one rule: it takes what was typed and gives the clean value or a Turkish message.

const MAX_LINE_LENGTH = 300;
const MAX_ADDRESS_LENGTH = 1000;
const MAX_TEXT_LENGTH = 20_000;

const upTo = (length: number) => z.string().max(length, i18n.t('common.invalid.tooLong', { length }));

export const line = upTo(MAX_LINE_LENGTH).transform(tidyLine);

export const address = upTo(MAX_ADDRESS_LENGTH).transform(tidyLine);

export const requiredLine = (message: string) => line.refine((text) => text !== '', message);

export const paragraphs = upTo(MAX_TEXT_LENGTH).transform((text) =>
  text.normalize('NFC').replaceAll('\uFFFC', '').replace(/\r\n?/g, '\n').trim(),
);

export const oneALine = paragraphs.transform((text) => text.split('\n').map(tidyLine).filter(Boolean));

export const idNumber = line.transform((text) => text.replace(/[\s.-]/g, ''));

export const phones = line.transform(splitPhones);

export const email = line.refine(
  (text) => text === '' || /^\S+@\S+\.\S+$/.test(text),
  i18n.t('common.invalid.email'),
);

export const iban = line
  .transform(normaliseIban)
  .refine((text) => text === '' || isValidIban(text), i18n.t('common.invalid.iban'));

export const optionalMoney = line.transform((text, context) => {
  const parsed = parseMoney(text);
  if ('kurus' in parsed) return parsed.kurus;
  if (parsed.problem === 'empty') return null;
  context.addIssue(i18n.t(`common.invalid.money.${parsed.problem}`));
  return z.NEVER;
});

export const wholeNumber = (min: number, max: number) =>
  line
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      i18n.t('common.invalid.wholeNumber', { min, max }),
    )
    .transform(Number);
