import { beside, draftOf, warnings, withoutClause } from '../../../test/support/checkedDrafts';

describe('domestic violence', () => {
  const answered = (violenceAlleged) => draftOf('family', ['jewellery'], { violenceAlleged });

  test('an allegation warns', () => {
    expect(warnings('C01', answered('evet'))).toEqual([
      'familyRelationship.limits: Dosyada aile içi şiddet iddiası var.',
    ]);
  });

  test('an unanswered question warns', () => {
    expect(warnings('C01', answered(null))).toEqual([
      'familyRelationship.limits: Aile içi şiddet iddiası olup olmadığı işaretlenmedi.',
    ]);
  });

  test('no allegation passes', () => {
    expect(warnings('C01', answered('hayır'))).toEqual([]);
  });

  test('deleting the clause that asks does not hide an allegation', () => {
    expect(warnings('C01', withoutClause(answered('evet'), 'familyRelationship.limits'))).toEqual([
      'no clause: Dosyada aile içi şiddet iddiası var.',
    ]);
  });

  test('people in another type of dispute get a note, since they may be relatives', () => {
    expect(beside('opening.subject', draftOf('coownership', ['shareBuyout']))).toEqual(['note C01']);
  });

  test('a dispute with a company gets no note', () => {
    const parties = [
      ['hasan', 'applicant', 'işçi'],
      ['ornek', 'respondent', 'işveren'],
    ];
    expect(beside('opening.subject', draftOf('labour', ['unpaidWages'], {}, { parties }))).toEqual([]);
  });
});

describe('terms that wait for a final divorce', () => {
  const divorced = (subTopic, values) =>
    draftOf('family', [subTopic], { relationship: 'boşanmış', ...values });

  test.each(['spousalMaintenance', 'divorceDamages', 'propertyRegime'])(
    '%s warns with no date',
    (subTopic) => {
      expect(warnings('C03', divorced(subTopic, { regimeEndGround: 'boşanma' }))).toEqual([
        'familyRelationship.divorced: Boşanmanın kesinleşme tarihi girilmedi.',
      ]);
    },
  );

  test('a divorce that becomes final the day after signing warns', () => {
    expect(warnings('C03', divorced('divorceDamages', { divorceFinalDate: '2027-01-08' }))).toEqual([
      'familyRelationship.divorced: Boşanmanın kesinleşme tarihi, anlaşma tarihinden sonra.',
    ]);
  });

  test('a divorce that is final on the day of signing passes', () => {
    expect(warnings('C03', divorced('divorceDamages', { divorceFinalDate: '2027-01-07' }))).toEqual([]);
  });

  test('a regime that ended by death needs no divorce', () => {
    expect(warnings('C03', divorced('propertyRegime', { regimeEndGround: 'ölüm' }))).toEqual([]);
  });

  test('a date typed before the couple were marked as married does not count', () => {
    const draft = draftOf('family', ['spousalMaintenance'], {
      relationship: 'evli',
      divorceFinalDate: '2026-05-20',
    });
    expect(warnings('C03', draft)).toEqual([
      'spousalMaintenance.order: Boşanmanın kesinleşme tarihi girilmedi.',
    ]);
  });
});
