import type { Party } from '../../src/domain/party';

type Member = Pick<Party, 'entityType' | 'name' | 'idNumber' | 'address'>;

const person = (name: string, idNumber: string, address: string): Member => ({
  entityType: 'person',
  name,
  idNumber,
  address,
});
const company = (name: string, idNumber: string, address: string): Member => ({
  entityType: 'company',
  name,
  idNumber,
  address,
});

/** The invented people and companies of the samples. */
export const CAST = {
  kemal: person('Kemal Misal', '11111111110', 'Örnek Mah. Defne Sok. No: 4, Karşıyaka/İzmir'),
  zeynep: person('Zeynep Numune', '22222222220', 'Örnek Mah. Manolya Sok. No: 12 D: 5, Bornova/İzmir'),
  murat: person('Murat Numune', '33333333330', 'Örnek Mah. Manolya Sok. No: 12 D: 5, Bornova/İzmir'),
  elif: person('Elif Misal', '44444444440', 'Örnek Mah. Çınar Cad. No: 31, Urla/İzmir'),
  hasan: person('Hasan Farazi', '55555555550', 'Örnek Mah. Zeytin Sok. No: 8, Torbalı/İzmir'),
  orhan: person('Orhan Temsili', '66666666660', 'Örnek Mah. Lale Sok. No: 21, Buca/İzmir'),
  sevgi: person('Sevgi Temsili', '77777777770', 'Örnek Mah. Lale Sok. No: 21, Buca/İzmir'),
  ornek: company('Örnek Sanayi ve Ticaret A.Ş.', '1111111114', 'Örnek OSB 3. Cad. No: 18, Çiğli/İzmir'),
  taslak: company('Taslak Pazarlama Ltd. Şti.', '2222222224', 'Örnek Mah. Liman Cad. No: 55, Konak/İzmir'),
  sigorta: company('Farazi Sigorta A.Ş.', '3333333334', 'Örnek Mah. Kule Sok. No: 2, Şişli/İstanbul'),
  banka: company('Örnek Bankası A.Ş.', '4444444444', 'Örnek Mah. Finans Cad. No: 1, Ümraniye/İstanbul'),
};

export type CastId = keyof typeof CAST;
