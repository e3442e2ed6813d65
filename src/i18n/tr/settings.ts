export const settings = {
  profile: {
    name: 'Arb. {{name}}',
    registryNo: 'Sicil no {{registryNo}} · belgelere yazılır',
    empty: 'Bilgilerinizi ekleyin',
    emptyHint: 'Adınız ve sicil numaranız belgelere yazılır',
  },
  data: 'Verileriniz',
  look: 'Görünüm',
  theme: 'Tema',
  themes: { light: 'Açık', dark: 'Koyu', system: 'Sistem' },
  revisedOn: 'Son güncelleme {{day}}',
  version: 'Mutabık · sürüm {{version}}',
} as const;
