export const SURETY_FORM = {
  id: 'C11',
  article: 'TBK md. 583, 603; 5070 md. 5',
  rule:
    'Kefil azami tutarı, kefalet tarihini ve müteselsil kefilse bunu kendi el yazısıyla yazmadıkça kefalet ' +
    'geçersizdir; elektronik imza yetmez.',
  applies: 'Belgeyi yazdırın ve kefalet bölümünü kefile elle doldurtun.',
};

export const SURETY_SPOUSE = {
  id: 'C11',
  article: 'TBK md. 584',
  rule:
    'Evli kişi, eşinin en geç kefalet anında verdiği yazılı rıza olmadan kefil olamaz. Şirketi için kefil olan ' +
    'ortak veya yönetici gibi, kanunda sayılanlar bunun dışındadır.',
  noConsent: 'Kefilin eşinin rızası yok veya işaretlenmedi.',
};

export const SURETY_FOR_PENALTY = {
  id: 'C11',
  article: 'TBK md. 589/4',
  rule: 'Kefilin ceza koşulundan sorumlu olacağına ilişkin anlaşma kesin olarak hükümsüzdür.',
  applies: 'Anlaşmada hem kefalet hem ceza koşulu var; kefalet cezayı güvence altına almaz.',
};
