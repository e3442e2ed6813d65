export const DOMESTIC_VIOLENCE = {
  id: 'C01',
  article: '6325 md. 1/2, 17/1',
  rule: 'Aile içi şiddet iddiası içeren uyuşmazlık arabuluculuğa elverişli değildir; süreç sona erdirilir.',
  alleged: 'Dosyada aile içi şiddet iddiası var.',
  unanswered: 'Aile içi şiddet iddiası olup olmadığı işaretlenmedi.',
};

export const VIOLENCE_BETWEEN_RELATIVES = {
  id: 'C01',
  article: '6325 md. 1/2, 17/1',
  rule:
    'Taraflar aynı ailedense ve aile içi şiddet iddiası varsa, türü ne olursa olsun ' +
    'uyuşmazlık arabuluculuğa elverişli değildir.',
};

const DIVORCE_NOT_FINAL = {
  id: 'C03',
  noDate: 'Boşanmanın kesinleşme tarihi girilmedi.',
  finalLater: 'Boşanmanın kesinleşme tarihi, anlaşma tarihinden sonra.',
};

export const DIVORCE_TERMS = {
  ...DIVORCE_NOT_FINAL,
  article: 'TMK md. 184',
  rule:
    'Boşanmanın ferî sonuçlarına ilişkin anlaşma, hâkim onaylamadıkça geçerli olmaz. Kesinleşmeden sonra yapılan ' +
    'anlaşmada da onay aranması riski vardır.',
};

export const EARLY_LIQUIDATION = {
  ...DIVORCE_NOT_FINAL,
  article: 'TMK md. 184, 205, 225',
  rule:
    'Mal rejimi ancak ölümle, başka bir rejimin kabulüyle veya mahkeme kararıyla sona erer. Boşanma kesinleşmeden ' +
    'yapılan tasfiyenin geçersiz sayılması riski vardır.',
};
