import { PLACEHOLDERS, placeholderOf } from '../../content/templates/catalogue';
import type { FreeKind } from '../../content/templates/freePlaceholders';
import { representativesOf, type Party, type Representative } from '../../domain/party';
import type { FillSource } from '../../domain/suggestions/learnedClause';
import { fold } from '../../domain/turkishText';
import { partyIdsIn, type Value, type Values } from '../../domain/value';
import type { Agreement } from '../agreement/renderAgreement';
import type { Blank } from './Passage';

/** Something that the file says about its people or its matter. */
export interface KnownDetail {
  text: string;
  /** Decides which parts of it, standing alone, give it away. */
  form: 'personName' | 'companyName' | 'place' | 'code' | 'phrase';
  blank: Blank;
}

/**
 * The placeholder that stands for this party alone, and that a new file fills by capacity. One of two tenants has
 * none: as `tenant`, their duty would fall on all of a new file's tenants.
 */
function placeholderFor({ id }: Party, { fields, valueOf }: Agreement): string | undefined {
  return fields.find(({ key }) => {
    const placeholder = PLACEHOLDERS.get(key);
    return placeholder?.kind === 'party' && placeholder.capacities && partyIdsIn(valueOf(key)).join() === id;
  })?.key;
}

function contactDetails(
  { address, email, phones }: Party | Representative,
  partyKey?: string,
): KnownDetail[] {
  const blank = (field: 'address' | 'email' | 'phone'): Blank => ({
    kind: field,
    source: partyKey ? { partyKey, field } : undefined,
  });
  return [
    { text: address, form: 'place', blank: blank('address') },
    { text: email, form: 'code', blank: blank('email') },
    ...phones.map((text): KnownDetail => ({ text, form: 'code', blank: blank('phone') })),
  ];
}

function partyDetails(party: Party, agreement: Agreement): KnownDetail[] {
  const partyKey = placeholderFor(party, agreement);
  const source = (field: 'idNumber' | 'representative'): FillSource | undefined =>
    partyKey ? { partyKey, field } : undefined;

  return [
    {
      text: party.name,
      form: party.entityType === 'person' ? 'personName' : 'companyName',
      blank: { kind: 'party', key: partyKey, ownerId: party.id },
    },
    { text: party.idNumber, form: 'code', blank: { kind: 'number', source: source('idNumber') } },
    ...contactDetails(party, partyKey),
    ...representativesOf(party.id, agreement.dossier.representatives).flatMap(
      (representative): KnownDetail[] => [
        {
          text: representative.name,
          form: 'personName',
          blank: { kind: 'name', source: source('representative'), ownerId: representative.id },
        },
        ...contactDetails(representative),
      ],
    ),
  ];
}

/** What the mediator put in a placeholder, and may have typed again in a clause. */
function valueDetails(valueKey: string, value: Value | undefined): KnownDetail[] {
  const sameValue = (kind: FreeKind): Blank => ({
    kind,
    key: PLACEHOLDERS.has(valueKey) ? valueKey : undefined,
  });

  switch (value?.kind) {
    case 'text':
      if (fold(placeholderOf(valueKey).label).includes('adres'))
        return [{ text: value.text, form: 'place', blank: sameValue('address') }];
      // One word, such as a town, can stand in a clause for another reason than it stands in the placeholder.
      return [
        {
          text: value.text,
          form: 'phrase',
          blank: value.text.includes(' ') ? sameValue('text') : { kind: 'name' },
        },
      ];
    case 'iban':
      return [
        { text: value.iban, form: 'code', blank: sameValue('iban') },
        { text: value.bank, form: 'companyName', blank: { kind: 'name' } },
        { text: value.holder, form: 'companyName', blank: { kind: 'name' } },
      ];
    case 'parcel':
      return value.parcels.map(({ province, district, neighbourhood }) => ({
        text: `${province} ${district} ${neighbourhood}`,
        form: 'place',
        blank: { kind: 'address' },
      }));
    case 'items':
      return value.items.flatMap((row) => Object.values(row).flatMap((cell) => valueDetails('', cell)));
    default:
      return [];
  }
}

/** Takes all the `values` that were ever entered, since a clause can repeat one that no longer shows. */
export function knownDetails(agreement: Agreement, values: Values): KnownDetail[] {
  const { file, parties } = agreement.dossier;
  const fileNumbers = (['fileNo', 'mediationNo', 'suitNo'] as const).map((field): KnownDetail => ({
    text: file[field],
    form: 'code',
    blank: { kind: 'number', source: { field } },
  }));
  // The free terms would be taken for one long detail.
  const entered = { ...values, ...agreement.values, agreedTerms: undefined };
  return [
    ...parties.flatMap((party) => partyDetails(party, agreement)),
    ...fileNumbers,
    ...Object.entries(entered).flatMap(([key, value]) => valueDetails(key, value)),
  ];
}
