import type { Row } from './row';

/** The only titles besides "Arabulucu" that a mediator's papers may carry (6325 md. 10). */
export const MEDIATOR_TITLES = ['Av.', 'Dr.', 'Doç. Dr.', 'Prof. Dr.'] as const;
type MediatorTitle = (typeof MEDIATOR_TITLES)[number];

/** The mediator's own details, printed on documents. */
export interface Profile extends Row {
  /** Without titles. */
  name: string;
  titles: MediatorTitle[];
  registryNo: string;
  idNumber: string;
  /** Where the mediator works: the place of drawing up, and the court that annotates an agreement. */
  city: string;
  address: string;
  phone: string;
  email: string;
  bank: string;
  iban: string;
  publicServant: boolean;
}

export function isProfileComplete({ name, registryNo }: Profile): boolean {
  return name !== '' && registryNo !== '';
}

/** `Av. Dr. Selin Timsal` */
export function mediatorName({ titles, name }: Pick<Profile, 'titles' | 'name'>): string {
  return [...titles, name].join(' ');
}

const TYPED_TITLES = /^(?:(?:arabulucu|avukat|arb|av|prof|doç|dr)(?:\. ?| ))+/i;

/** Moves titles that were typed into the name to `titles`, so that none is printed twice. */
export function withTitlesApart({
  titles,
  name,
}: Pick<Profile, 'titles' | 'name'>): Pick<Profile, 'titles' | 'name'> {
  const all = `${titles.join(' ')} ${TYPED_TITLES.exec(name)?.[0] ?? ''}`.toLowerCase();
  const isHeld = (title: MediatorTitle) => all.includes(title.slice(0, 2).toLowerCase());
  const [lawyer, ...ranks] = MEDIATOR_TITLES;
  const highestRank = ranks.filter(isHeld).slice(-1);
  return {
    titles: isHeld(lawyer) ? [lawyer, ...highestRank] : highestRank,
    name: name.replace(TYPED_TITLES, ''),
  };
}
