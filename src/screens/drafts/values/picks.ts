import type { Option } from '../../../components/options';
import { placeholderOf } from '../../../content/templates/catalogue';
import { amountInFigures } from '../../../domain/amountInWords';
import { formatDay } from '../../../domain/day';
import { dayIn, ofKind } from '../../../domain/value';
import { i18n } from '../../../i18n';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { entryFrom, type Entry } from './entry';

/** A ready answer for an entry. */
export type QuickPick = Option<Pick<Entry, 'text'> & Partial<Entry>>;

const MOST_PICKS = 4;

/** The last few, each answer once. */
function latestDistinct(picks: readonly QuickPick[]): QuickPick[] {
  return [...new Map(picks.map((pick) => [pick.value.text, pick])).values()].slice(-MOST_PICKS);
}

/** Today, and the coming days that the draft already names: several duties often fall due together. */
export function dayPicks({ source: { today }, rendered }: Draft): QuickPick[] {
  const named = rendered.fields.flatMap(({ key, label }) => {
    const day = dayIn(rendered.values[key]);
    return day && day > today ? { label: `${formatDay(day)} · ${label}`, value: { text: day } } : [];
  });
  return [{ label: i18n.t('drafts.value.today'), value: { text: today } }, ...latestDistinct(named)];
}

/** The accounts that the mediator has typed elsewhere in the draft. */
export function accountPicks({ source, rendered }: Draft): QuickPick[] {
  const typed = rendered.fields.flatMap(({ key, label }) => {
    const account = ofKind('iban', source.values[key]);
    return account?.iban
      ? { label: `${account.holder || label} · …${account.iban.slice(-4)}`, value: entryFrom(account) }
      : [];
  });
  return latestDistinct(typed);
}

/** The sum or the addresses that the placeholder's `oftenFrom` points to. */
export function likelyPicks(key: string, { source, rendered }: Draft): QuickPick[] {
  const { oftenFrom } = placeholderOf(key);
  if (!oftenFrom) return [];

  const value = rendered.valueOf(oftenFrom);
  if (value?.kind === 'money')
    return [
      { label: `${amountInFigures(value)} · ${placeholderOf(oftenFrom).label}`, value: entryFrom(value) },
    ];

  const partyIds = ofKind('party', value)?.partyIds ?? [];
  const withAddress = source.dossier.parties.filter(({ id, address }) => address && partyIds.includes(id));
  return latestDistinct(withAddress.map(({ address }) => ({ label: address, value: { text: address } })));
}
