import type { EntityType } from '../party';
import { fold } from '../turkishText';

const COMPANY_WORDS =
  /\b(?:ltd|sti|limited|anonim|sirketi|a\. ?s|(?:san|sanayi|tic|ticaret|sigorta)\.? as|holding|bankasi|koop|kooperatifi|vakfi|dernegi|sendikasi|yonetimi|yoneticiligi)\b/;
const PUBLIC_BODY_WORDS =
  /\b(?:bakanligi|baskanligi|belediyesi|valiligi|kaymakamligi|rektorlugu|mudurlugu|idaresi|hazinesi)\b/;

const DETSIS_LENGTH = 8;
const NATIONAL_ID_LENGTH = 11;

/** A company can also stand under `Adı Soyadı`, so its name and its number count as well as its label. */
export function proposeEntityType(name: string, idNumber: string, labelledAsCompany: boolean): EntityType {
  const folded = fold(name);
  if (COMPANY_WORDS.test(folded)) return 'company';
  if (PUBLIC_BODY_WORDS.test(folded)) return 'publicBody';
  if (labelledAsCompany) return idNumber.length === DETSIS_LENGTH ? 'publicBody' : 'company';
  return idNumber.length > NATIONAL_ID_LENGTH ? 'company' : 'person';
}
