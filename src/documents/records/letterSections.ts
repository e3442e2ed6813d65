import { disputeName, ROLE_PLURALS } from '../../content/documentWords';
import { ROLE_NAMES } from '../../content/names';
import { ENCLOSURES, PUBLIC_SERVANTS_ENCLOSURES } from '../../content/records/receipt';
import { bureauPlace } from '../../content/records/recordWords';
import { claimsOf } from '../../content/templates/catalogue';
import { formatDay } from '../../domain/day';
import { formatIban } from '../../domain/iban';
import { PARTY_ROLES, type Party } from '../../domain/party';
import type { Profile } from '../../domain/profile';
import { joinWithAnd } from '../../domain/turkishText';
import { dayIn, ofKind, textIn } from '../../domain/value';
import type { Block } from '../documentBody';
import { fieldBlock, type HeaderField } from '../layout/fieldBlock';
import { disputeBlock, fileBlock } from '../layout/headerBlocks';
import { paragraph, titleBlocks } from '../layout/paragraphs';
import { signatureBlocks } from '../layout/signatureBlocks';
import { dottedBlank } from '../values/dottedBlank';
import type { Addressee } from './addressees';
import { clauseSections, firstMeetingFields, recordTitle } from './recordBlocks';
import type { RenderedRecord } from './renderRecord';

function dateLine({ valueOf, source }: RenderedRecord): Block[] {
  return [paragraph('right', { text: formatDay(dayIn(valueOf('recordDate')) ?? source.today) })];
}

/** Names alone: a letter to one party must not hand it the others' addresses and identity numbers. */
function partyNames(parties: readonly Party[]): HeaderField[] {
  return PARTY_ROLES.map((role) => {
    const names = parties.filter((party) => party.role === role).map(({ name }) => name);
    return { label: (names.length > 1 ? ROLE_PLURALS : ROLE_NAMES)[role], value: joinWithAnd(names) };
  });
}

function contacts({ address, phone, email }: Profile): HeaderField[] {
  return [
    { label: 'Adres', value: address },
    { label: 'Telefon', value: phone },
    { label: 'E-posta', value: email },
  ];
}

function salutation(addressee: Addressee | undefined): Block[] {
  const name = paragraph('left', { text: `Sayın ${addressee?.name ?? dottedBlank('Muhatap')}`, bold: true });
  return addressee?.address ? [name, paragraph('left', { text: addressee.address })] : [name];
}

export function invitationSections(letter: RenderedRecord): Block[][] {
  const { file, parties, profile } = letter.source.dossier;
  return [
    recordTitle(file, 'İlk Toplantıya Davet Mektubu'),
    dateLine(letter),
    fileBlock(file),
    salutation(letter.source.addressee),
    [...fieldBlock(partyNames(parties)), ...disputeBlock(file, claimsOf(file))],
    fieldBlock(firstMeetingFields(letter)),
    ...clauseSections(letter),
    [...signatureBlocks(letter.signers), ...fieldBlock(contacts(profile))],
  ];
}

export function receiptSections(letter: RenderedRecord): Block[][] {
  const { file, parties, profile } = letter.source.dossier;
  const office = textIn(letter.valueOf('receiptOffice')) ?? dottedBlank('Muhatap');
  const account = ofKind('iban', letter.valueOf('mediatorIban'));
  const enclosures = profile.publicServant ? PUBLIC_SERVANTS_ENCLOSURES : ENCLOSURES;
  return [
    titleBlocks(`${bureauPlace(file.bureau) || dottedBlank('Yer')} ${office}`),
    dateLine(letter),
    [
      ...fileBlock(file),
      ...fieldBlock([{ label: 'Uyuşmazlık türü', value: disputeName(file) }, ...partyNames(parties)]),
    ],
    ...clauseSections(letter),
    [
      ...signatureBlocks(letter.signers),
      ...fieldBlock(enclosures.map((value, index) => ({ label: `Ek ${index + 1}`, value }))),
    ],
    fieldBlock([
      { label: 'Hesap sahibi', value: account?.holder },
      { label: 'Banka', value: account?.bank },
      { label: 'IBAN', value: account && formatIban(account.iban) },
      ...contacts(profile),
    ]),
  ];
}
