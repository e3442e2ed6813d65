import { fold } from '../turkishText';

const FIELDS = {
  applicationNo: ['Başvuru Numarası', 'Başvuru No', 'Başvuru Dosya No'],
  applicationDate: ['Başvuru Tarihi'],
  nationalId: ['TC Kimlik No', 'TC Kimlik Numarası', 'TCKN'],
  companyNo: [
    'Vergi No',
    'Vergi Kimlik No',
    'Vergi Numarası',
    'VKN',
    'Mersis No',
    'Detsis No',
    'Vergi/Mersis/Detsis No',
  ],
  personName: ['Adı Soyadı', 'Ad Soyad', 'Adı ve Soyadı', 'Adı Soyadı / Unvanı'],
  companyName: ['Kurum Adı', 'Unvanı', 'Şirket Unvanı', 'Ticaret Unvanı', 'Firma Adı'],
  address: ['Adres', 'Adresi', 'Adres ve Cep'],
  phone: ['Cep Tel', 'Tel', 'Telefon', 'Telefon Numarası', 'Cep Telefonu', 'İletişim', 'GSM'],
  email: ['E-Posta', 'E-Posta Adresi'],
  lawyer: ['Vekili', 'Vekil'],
  barRegistry: ['Baro Sicil Numarası', 'Baro Sicil No'],
  fileType: ['Dosya Türü'],
  suitType: ['Dava Türü'],
  disputeType: ['Uyuşmazlık Türü'],
  otherSideKnows: ['Karşı Taraf Bilgi Sahibi Mi', 'Diğer Taraf Bilgi Sahibi Mi'],
  subject: ['Başvuru Konusu Müracaat Durumu', 'Başvuru Konusu'],
  remark: ['Not'],
  closing: ['Eki', 'Ekler', 'İmza'],
};

const HEADINGS = {
  applicant: [
    'Başvuru Sahibi Bilgileri',
    'Başvuru Sahibinin Bilgileri',
    'Başvurucu Bilgileri',
    'Başvurucunun Bilgileri',
    'Başvuran Bilgileri',
  ],
  respondent: ['Karşı Taraf Bilgileri', 'Diğer Taraf Bilgileri'],
  person: ['Kişi İçin', 'Gerçek Kişi İçin'],
  company: ['Kurum İçin', 'Şirket İçin', 'Tüzel Kişi İçin'],
  details: ['Başvuru Bilgileri'],
};

export type Field = keyof typeof FIELDS;
export type Heading = keyof typeof HEADINGS;

/** Letters and digits alone, without a bracketed note: `T.C. Kimlik No (Zorunlu)` gives `tckimlikno`. */
function labelKey(text: string): string {
  return fold(text).replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

function byKey<Name extends string>(table: Record<Name, string[]>): [string, Name][] {
  const names = Object.keys(table) as Name[];
  return names.flatMap((name) => table[name].map((label): [string, Name] => [labelKey(label), name]));
}

const FIELD_BY_KEY = new Map(byKey(FIELDS));
const HEADING_KEYS = byKey(HEADINGS);

/** A heading, a sub-heading and a field's label together are well under this. */
const LONGEST_LABEL = 150;

/** A heading and its first field can share a line. Nothing is returned unless the whole text is known. */
export function readLabel(text: string): { headings: Heading[]; field?: Field } | undefined {
  if (text.length > LONGEST_LABEL) return undefined;

  const headings: Heading[] = [];
  let rest = labelKey(text);
  for (;;) {
    const field = FIELD_BY_KEY.get(rest);
    if (field) return { headings, field };

    // Clerks number repeated headings, before or after the words.
    const unnumbered = rest.replace(/^\d+/, '');
    if (unnumbered === '') return headings.length > 0 ? { headings } : undefined;

    const known = HEADING_KEYS.find(([key]) => unnumbered.startsWith(key));
    if (!known) return undefined;
    const [key, heading] = known;
    headings.push(heading);
    rest = unnumbered.slice(key.length);
  }
}
