import type { Payment, Placeholder } from './template';

/** A payment with the prefix of its implied placeholders settled. */
export interface KeyedPayment extends Payment {
  key: string;
}

export function impliedKeys({ key }: KeyedPayment) {
  return {
    payer: `${key}Payer`,
    payee: `${key}Payee`,
    dueDate: `${key}DueDate`,
    iban: `${key}Iban`,
    total: `${key}Total`,
    terms: `${key}Terms`,
  };
}

export function impliedPlaceholders(payment: KeyedPayment): Record<string, Placeholder> {
  const keys = impliedKeys(payment);
  const { debt } = payment;
  return {
    [keys.payer]: { kind: 'party', label: `Ödeyen (${debt})`, defaultFrom: payment.payer },
    [keys.payee]: { kind: 'party', label: `Alacaklı (${debt})`, defaultFrom: payment.payee },
    [keys.dueDate]: { kind: 'date', label: `Son ödeme günü (${debt})` },
    [keys.iban]: { kind: 'iban', label: `IBAN (${debt})` },
    [keys.total]: { kind: 'money', label: `Toplam (${debt})`, computed: true },
    [keys.terms]: { kind: 'text', label: `Vade ve hesap (${debt})`, computed: true },
  };
}
