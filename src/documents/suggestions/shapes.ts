import type { FreeKind } from '../../content/templates/freePlaceholders';
import { MONTH_NAMES } from '../../domain/day';
import { plainLetters } from './Passage';

// What details look like, whoever they belong to. Every pattern is for `plainLetters`.

const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;
const matching = (...patterns: string[]) => new RegExp(patterns.join('|'), 'g');
const { raw } = String;

export const CASE_ENDING =
  '(?:n?[iu]n(?:ki)?|[yn]?[aeiu]|n?[dt][ae](?:n|ki)?|y?l[ae]|n?c[ae]|[dt][iu]r|l[iu]k?)';

/** The word ends here, or after a case ending that was typed without its apostrophe. */
export const WORD_END = `(?=(?:l[ae]r)?${CASE_ENDING}?(?![a-z0-9]))`;

export const HONORIFIC = '(?:bey|hanim|efendi|usta)';

const NUMBER_WORD =
  '(?:bir|iki|uc|dort|bes|alti|yedi|sekiz|dokuz|on|yirmi|otuz|kirk|elli|altmis|yetmis|seksen|doksan|yuz|bin|milyon|milyar|bucuk)';

const AND = '(?:, | ve | ile | ila | veya )';
const PERIOD = raw`(?:(?:is |takvim )?gun|hafta|ay|yil|saat)${WORD_END}`;

/** A period of these is one worker's own, unlike a period to pay in. */
const EARNED = '(?:kidem|hizmet|calisma|fazla|(?:yillik )?(?:ucretli )?izi?n)';

const MONTH = anyOf(...MONTH_NAMES.map(plainLetters));
const DAY = anyOf(raw`\d{1,2}[ .-]{0,2}`, raw`(?:${NUMBER_WORD} ?){1,2}`);
const YEAR = anyOf(raw`(?:19|20)\d\d(?!\d)`, `iki ?bin(?: ?${NUMBER_WORD}){0,2}`);
const YEAR_AFTER = `(?:[ ,.-]{0,2}${YEAR})`;
const YEAR_BEFORE = `(?:${YEAR} (?:yili(?:nin)? )?)`;
const DAY_AFTER = raw`(?:\d\d?(?!\d)|${NUMBER_WORD}(?: ?${NUMBER_WORD})?)(?:'?s?[iu]n?|\.(?= gun))`;

const FIGURE = raw`\d[\d.,]{0,20}(?![\d.,])-?`;
const CURRENCY =
  '(?:tl|try|(?:turk ?)?lira(?:si)?|kurus|usd|(?:abd |amerikan )dolari|dolar|euro?|avro|gbp|ingiliz sterlini|sterlin|[₺$€£])';
const SUM_IN_BRACKETS = raw`\((?:(?:yalniz|${NUMBER_WORD}|${CURRENCY}) ?){1,24}\)`;
const AMOUNT = raw`(?:(?:${FIGURE}|${NUMBER_WORD}|${SUM_IN_BRACKETS}) {0,2}){1,20}`;

export const STREET = '(?:mahallesi|mah|mh|caddesi|cad|cd|sokagi|sok|sk|bulvari|blv|apt)';
const DOOR = raw`[ :.]{0,3}\d{1,4}(?:[/-]?[a-z]\b|[/-]\d{1,3})?(?![\d/]|[ .-]\d| ${PERIOD})`;

/** Searched first, since a name can be a part of it. */
export const EMAIL = /(?<![\w.+-])[\w.+-]{1,64} ?@ ?[\w-]+(?:\.[\w-]+)*/g;

/** In the order of searching. */
export const SHAPES: [FreeKind, RegExp][] = [
  ['text', /\b(?:https?:\/\/|www\.)\S*[\w/]/g],
  [
    'iban',
    matching(
      raw`\btr(?:[ .-]{0,2}\d){12,24}`,
      raw`\b[a-z]{2}\d\d(?: ?[a-z]{4})?(?:[ -]?\d){10,30}`,
      raw`\b\d(?: ?\d){23}\b`,
    ),
  ],
  [
    'date',
    matching(
      raw`\b[0-3]?\d ?[./ -] ?[01]?\d ?[./ -] ?(?:19|20)\d\d(?!\d)`,
      raw`\b(?:19|20)\d\d[./-][01]\d[./-][0-3]\d(?!\d)`,
      raw`\b(?<!\d[./-])[0-3]?\d[./-][01]?\d(?:[./-]\d\d(?![./-]?\d)|(?= tarih| gunu))`,
      raw`\b(?<!\d[./-]|saat |% ?)[0-3]?\d(?:[./]0[1-9]|\.1[0-2])(?![.,/-]?\d| ?tl)`,
      raw`\b${YEAR_BEFORE}?${MONTH}(?: ayinin|'?[iu]n) ${DAY_AFTER}`,
      raw`\b${DAY}${MONTH}${YEAR_AFTER}?${WORD_END}`,
      raw`\b${MONTH}(?:${YEAR_AFTER}| [0-3]?\d(?![.,/-]?\d| ${PERIOD})${YEAR_AFTER}?)`,
    ),
  ],
  ['text', matching(raw`\b${YEAR_BEFORE}${MONTH}(?:${AND}${MONTH})*${WORD_END}`)],
  [
    'money',
    matching(
      raw`\b${AMOUNT}${CURRENCY}${WORD_END}(?: ${AMOUNT}kurus)?(?: ?${SUM_IN_BRACKETS})?`,
      raw`[₺$€£] ?\d(?:[\d.,]*\d)?`,
      raw`\b(?<![\d.]\.)\d{1,3}(?:\.\d{3}){1,2}(?:,\d\d?)?(?!\.?\d)`,
      raw`\b(?:${AMOUNT})?(?:bin|milyon|milyar)(?: ?${NUMBER_WORD}){0,12}\b`,
    ),
  ],
  [
    'phone',
    matching(
      raw`\+ ?\d(?:[ ().-]{0,3}\d){7,14}`,
      raw`\(?\b(?<!\d[ .-])(?:0[ (]{0,2}[2-58]|5)(?:[ ().-]{0,3}\d){9}(?!\d)`,
    ),
  ],
  [
    'address',
    matching(
      raw`\b(?:[a-z]+|\d+(?:/\d+)?\.?) ${STREET}${WORD_END}(?!\.? (?:m\.|\d+\.? ?(?:md|madde)))`,
      raw`\b\d+(?:/\d+)?\.? ?(?:sokak|cadde)`,
      raw`\b[a-z]\d? blok\b`,
      raw`\b(?:no|daire|kat|blok|[dk](?= ?:)|(?<=[\d.,] |blok )[dk](?=\.))${DOOR}`,
    ),
  ],
  [
    'number',
    matching(
      raw`\b(?:19|20)\d\d ?[/-] ?\d+`,
      raw`\b\d+(?= (?:ada|parsel|pafta|numarali|no'?lu)\b)`,
      raw`\b\d+(?:,\d+)?(?= (?:gram|gr|ceyrek|cumhuriyet|adet|kg|ton|donum|dekar)\b)`,
      raw`\b\d+(?= yas(?:inda|\b)| (?:(?:yil|ay) \d+ ){0,2}(?:yil|ay|gun|saat)(?:l[iu]k)? ${EARNED})`,
      raw`\b\d\d?(?=\.? ?(?:asliye|noterli|sulh (?:huk|ceza)|icra (?:dai|mud|huk)|(?:is|aile|tuketici) mahk))`,
    ),
  ],
  ['percent', matching(raw`(?:% ?|\byuzde )\d+(?:[.,]\d+)?`, raw`\byuzde(?: ?${NUMBER_WORD}){1,3}\b`)],
];

const ARTICLE = raw`\d{1,4}(?:/[a-z\d]{1,2}\b)?(?:-[a-z\d]{1,4}\b)?(?!\d)`;
const ORDINAL = raw`(?:\.|'? ?[iu]?nc[iu])`;
const CODE = '(?:tbk|tmk|ttk|tck|hmk|iik|kmk|huak|tkhk|kvkk|khk|gvk|vuk|ktk|bk|mk|is k)';
const LAW = raw`(?:kanun|yasa|yonetmeli|kararname|k\.|${CODE}\b)`;

/** What stays, though it has figures or a word that could be someone's name. */
export const CITATIONS = matching(
  raw`\b(?:\d{3,4}${AND}){0,4}\d{3,4} (?:sayili|s\.)(?= (?!parsel|dosya|fatura|karar\b)(?:[a-z,]+ ){0,12}${LAW})`,
  raw`\b\d{3,4} s\.? ?k\b`,
  // After two figures, the letters are a number plate's.
  raw`\b(?<!\b\d\d )(?:${CODE}(?:'[a-z]+)?|kanunu?(?:'?n?un)?|madde|md|m)\.? ?${ARTICLE}(?:${AND}${ARTICLE}){0,8}(?![ .-]\d)`,
  raw`\b(?:${ARTICLE}${ORDINAL}?${AND}){0,8}${ARTICLE}${ORDINAL}? ?(?:ve devami |vd\. )?(?=madde|md\b|fikra|ben[dt])`,
  raw`\bturk (?=borclar|medeni|ticaret kanun|ceza|lira)[a-z]+`,
  raw`\b(?:is (?=kanun|mahkeme)|toprak (?=koruma|mahsul))`,
  raw`\b(?:(?:ramazan|kurban) (?=bayram|ayi)|(?:cuma|bayram) (?=gun|tatil)|can (?=ve mal|guvenli)|yurt ?(?=disi|ici))`,
);

/** Any run of figures that is left, with the letters of a serial number or a number plate. */
export const FIGURES = matching(
  raw`\b\d\d[ .-]?(?!(?:ve|ile|ila|ay|gun|yil|kez) )[a-z]{1,3}[ .-]?\d{2,5}\b`,
  raw`\b[a-z]*\d(?:[a-z]*\d|[ .,:/-]\d)*`,
);

const CLOCK_TIME = raw`(?:[01]?\d|2[0-4])[.:][0-5]\d`;

/** Figures that point to nobody: a small count or range, a fraction, a time of day. */
export const HARMLESS_FIGURES = new RegExp(
  raw`^(?:m?\d\d?(?:[,/-]\d\d?)?|${CLOCK_TIME}(?:-${CLOCK_TIME})?)$`,
);

/** A count of days or hours points to nobody either. */
export const PERIOD_FOLLOWS = new RegExp(`^ ${PERIOD}`);
