import { trimSeparators } from './takeContacts';

/** `Ölü Deniz` is a place. */
const DECEASED = 'ölü(?! den[iİ]z)|vefat(?: et[^ ()]+)?|müteveffa';
const UNKNOWN = '(?:adres[iİ]? )?(?:b[iİ]l[iİ]nm[iİ]yor|meçhul(?! asker))';
const NO_NATIONAL_ID = String.raw`t\.?c\.? ?(?:k[iİ]ml[iİ]k )?(?:no )?yok`;
/** Runs to the end, or to its closing bracket. `Tapu Sokak` and `Tapu Müdürlüğü` are addresses. */
const LAND_REGISTRY = '(?:tapuda|tapu kay|tapu mal[iİ]k|tapu s[iİ]c[iİ]l[iİ]|takb[iİ]s)[^()]*';

const REMARK = new RegExp(
  String.raw`(?:^|[ ,;/(-])\(?(${DECEASED}|${UNKNOWN}|${NO_NATIONAL_ID}|${LAND_REGISTRY})(?:\)|$|(?=[ ,;/.(-]))`,
  'gi',
);

/** Parts a name or an address from what a clerk remarked in it. */
export function takeRemarks(text: string): { rest: string; remarks: string[] } {
  const remarks: string[] = [];
  const rest = text.replace(REMARK, (_match, remark: string) => {
    remarks.push(remark.trim());
    return ' ';
  });
  return { rest: remarks.length > 0 ? trimSeparators(rest) : text, remarks };
}
