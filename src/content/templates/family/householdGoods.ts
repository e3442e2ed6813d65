import type { SubTopic } from '../template';
import { familyRelationship } from './familyRelationship';
import { handoverColumns } from './handoverColumns';

export const householdGoods: SubTopic = {
  key: 'householdGoods',
  name: 'Ev eşyası, çeyiz ve kişisel eşya',
  shortName: 'Ev eşyası ve çeyiz',
  voluntaryOnly: true,
  base: familyRelationship,
  claims: ['ev eşyası, çeyiz ve kişisel eşyanın iadesi'],
  articles: 'TMK 220, 226; İİK 24',
  conflicts: [],
  placeholders: {
    householdItems: {
      kind: 'items',
      label: 'Teslim edilecek ev eşyası',
      hint: 'Eşyayı, icra memurunun ayırt edebileceği gibi marka, renk ve adediyle yazın.',
      columns: handoverColumns('Eşya'),
    },
    collectionPlace: { kind: 'text', label: 'Ev eşyasının alınacağı adres' },
    collectionDate: { kind: 'date', label: 'Ev eşyasının alınacağı gün' },
    transportBearer: { kind: 'party', label: 'Ev eşyasının nakliyesini ödeyen' },
    householdAmount: { kind: 'money', label: 'Teslim edilmeyen eşyanın bedeli' },
  },
  clauses: [
    {
      key: 'items',
      title: 'Ev eşyası, çeyiz ve kişisel eşyanın teslimi',
      text:
        'Aşağıdaki tablonun “Teslim edecek” sütununda adı yazılı taraf, elinde bulunan ve aynı satırda ' +
        'gösterilen eşyayı, “Teslim alacak” sütununda adı yazılı tarafa bu belgenin tarihindeki durumuyla teslim ' +
        'etmeyi kabul ve taahhüt eder. İcra sırasında bulunamayan eşyanın tabloda yazılı değeri tahsil ' +
        'edilir.\n{{householdItems}}',
    },
    {
      key: 'collection',
      title: 'Eşyanın teslim yeri, günü ve taşınması',
      text:
        'Teslim edilecek ev eşyası, çeyiz ve kişisel eşya, {{collectionDate}} günü {{collectionPlace}} ' +
        'adresinde hazır edilir ve tutanakla teslim alınır. {{transportBearer.titled}}, söküm, yükleme ve ' +
        'taşıma giderlerini karşılamayı kabul ve taahhüt eder.',
    },
    {
      key: 'payment',
      title: 'Teslim edilmeyen eşyanın bedeli',
      optional: true,
      pay: { debt: 'ev eşyası bedeli', amounts: ['householdAmount'] },
      text:
        '{{householdGoodsPayer.titled}}, teslim listesinde yer almayıp ' +
        '{{householdGoodsPayer|kendisinde|kendilerinde}} kalan veya artık mevcut olmayan eşyanın karşılığı ' +
        'olarak {{householdAmount}} tutarını {{householdGoodsPayee.dative}} {{householdGoodsTerms}} ödemeyi ' +
        'kabul ve taahhüt eder.',
    },
    {
      key: 'unlisted',
      title: 'Listede olmayan eşya',
      text:
        'Bu belgede sayılmayan ev eşyası, çeyiz ve kişisel eşya, belgenin tarihinde hangi tarafın ' +
        'elindeyse onda kalır. Ziynet eşyası bu hükmün dışındadır.',
    },
  ],
};
