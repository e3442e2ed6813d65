import type { SubTopic } from '../template';

export const pendingSuit: SubTopic = {
  key: 'pendingSuit',
  name: 'Derdest dava',
  claims: [],
  articles: 'HMK 307, 309, 311, 312, 313, 315, 331; 6325 md. 15/5, 18/2; 492 md. 22; 1136 md. 165',
  conflicts: [],
  placeholders: {
    suitCourt: {
      kind: 'text',
      label: 'Davanın görüldüğü mahkeme',
      hint: 'Örnek: İzmir 3. Asliye Hukuk Mahkemesi',
    },
    suitDocketNo: { kind: 'text', label: 'Davanın esas numarası', hint: 'Örnek: 2026/418' },
    suitClaims: { kind: 'text', label: 'Anlaşmanın kapsadığı dava talepleri' },
    interimMeasures: { kind: 'text', label: 'Kaldırılacak tedbirler' },
    suitOutcome: {
      kind: 'choice',
      label: 'Davanın sona erme yolu',
      options: ['feragat', 'kabul', 'sulh', 'konusuz kalma'],
    },
    suitPetitioner: { kind: 'party', label: 'Mahkemeye dilekçe verecek taraf' },
    suitCostBearer: { kind: 'party', label: 'Yargılama giderlerini ödeyen' },
    suitPetitionDate: { kind: 'date', label: 'Dilekçenin verileceği son gün' },
    suitLawyerFees: {
      kind: 'items',
      label: 'Davadaki vekâlet ücretleri',
      columns: [
        { key: 'payer', label: 'Ödeyen', kind: 'party' },
        { key: 'payee', label: 'Lehine ödenen', kind: 'party' },
        { key: 'date', label: 'Son ödeme günü', kind: 'date' },
        { key: 'amount', label: 'Tutar', kind: 'money' },
      ],
    },
  },
  clauses: [
    {
      key: 'suit',
      title: 'Derdest dava',
      asks: ['suitOutcome'],
      text:
        'Taraflar arasında {{suitCourt}} nezdinde bir dava görülmektedir (esas no: {{suitDocketNo}}). Bu ' +
        'anlaşma, anılan davayı {{suitClaims}} yönünden kapsar.',
      note: 'Boşanma ve velayet davaları anlaşma belgesiyle sona erdirilemez.',
    },
    {
      key: 'waiver',
      title: 'Davadan feragat',
      when: [{ key: 'suitOutcome', is: ['feragat'] }],
      text:
        '{{suitPetitioner|Davacı|Davacılar}} {{suitPetitioner}}, en geç {{suitPetitionDate}} tarihine kadar ' +
        'mahkemeye dilekçe vererek bu anlaşmanın kapsadığı talepler yönünden davadan feragat etmeyi kabul ve ' +
        'taahhüt eder. Feragat, bu belgeden doğan hakları etkilemez.',
    },
    {
      key: 'admission',
      title: 'Davanın kabulü',
      when: [{ key: 'suitOutcome', is: ['kabul'] }],
      text:
        '{{suitPetitioner|Davalı|Davalılar}} {{suitPetitioner}}, en geç {{suitPetitionDate}} tarihine kadar ' +
        'mahkemeye dilekçe vererek bu anlaşmanın kapsadığı talepler yönünden davayı kabul etmeyi taahhüt eder. ' +
        'Aynı alacak hem mahkeme kararına hem bu belgeye dayanılarak iki kez tahsil edilemez.',
    },
    {
      key: 'settlement',
      title: 'Davanın sulhle sona ermesi',
      when: [{ key: 'suitOutcome', is: ['sulh'] }],
      text:
        'Taraflar, bu anlaşmanın kapsadığı talepler yönünden bu belgedeki koşullarla sulh olmuştur. ' +
        '{{suitPetitioner.titled}}, en geç {{suitPetitionDate}} tarihine kadar bu belgeyi mahkemeye sunarak ' +
        'davanın sulh nedeniyle sona erdirilmesini istemeyi; diğer taraf da sulhu mahkeme önünde doğrulamayı ' +
        'kabul ve taahhüt eder.',
    },
    {
      key: 'moot',
      title: 'Davanın konusuz kalması',
      when: [{ key: 'suitOutcome', is: ['konusuz kalma'] }],
      text:
        'Dava, bu anlaşmanın kapsadığı talepler yönünden konusuz kalmıştır. {{suitPetitioner.titled}}, en geç ' +
        '{{suitPetitionDate}} tarihine kadar anlaşmayı mahkemeye bildirerek esas hakkında karar verilmesine yer ' +
        'olmadığına karar verilmesini istemeyi kabul ve taahhüt eder.',
    },
    {
      key: 'costs',
      title: 'Yargılama giderleri',
      text:
        'Davanın harç ve yargılama giderleri {{suitCostBearer.titled}} tarafından karşılanacaktır. Taraflar, bu ' +
        'belgede gösterilmedikçe, dava nedeniyle birbirinden vekâlet ücreti istemeyecektir.[[ Aşağıda ödeyen ' +
        'olarak gösterilen taraf, karşısında yazılı vekâlet ücretini en geç belirtilen günde ödemeyi kabul ve ' +
        'taahhüt eder:\n{{suitLawyerFees}}]]',
      note: 'Anlaşmayla biten işte iki taraf da avukatın ücretinden müteselsilen sorumludur (1136 md. 165).',
    },
    {
      key: 'interimMeasures',
      title: 'Tedbirlerin kaldırılması',
      optional: true,
      text:
        'Taraflar, davada verilen şu geçici hukuki koruma kararlarının kaldırılmasına ve bunlar için yatırılan ' +
        'teminatın yatırana geri verilmesine muvafakat eder: {{interimMeasures}}.',
    },
  ],
};
