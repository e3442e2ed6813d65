const LABEL = String.raw`t\.?c\.?(?: ?k[iİ]ml[iİ]k|kn)?|vkn|verg[iİ](?: k[iİ]ml[iİ]k)?|v\.?d\.?|mers[iİ]s`;

/** Without a label, only a national ID can be told from a phone number. */
const ID_NUMBER = new RegExp(
  String.raw`(?:^|[ ,;(-])\(?(?:(?:${LABEL})(?: no)?[ .:/]{0,4}(\d{16}|\d{10,11})|(?<![:\d+-] ?)([1-9]\d{10}))(?![\d@])\)?`,
  'gi',
);

/** Parts a name or an address from the ID and tax numbers in it. A tax number would pass for a phone number. */
export function takeIdNumbers(text: string): { rest: string; idNumbers: string[] } {
  const idNumbers: string[] = [];
  const rest = text.replace(ID_NUMBER, (_match, labelled: string | undefined, bare: string) => {
    idNumbers.push(labelled ?? bare);
    return ' ';
  });
  return { rest, idNumbers };
}
