import type { ClauseTemplate } from '../template';

/** One application to the land registry serves every registration in the agreement. */
export const registrationClause: ClauseTemplate = {
  key: 'registration',
  title: 'Tescil başvurusu',
  text:
    '{{registrationApplicant.titled}}, bu belgede kararlaştırılan tescillerin yapılması için icra ' +
    'edilebilirlik şerhini istemeyi ve şerhli belgeyle en geç {{registrationDate}} tarihinde tapu ' +
    'müdürlüğüne başvurmayı kabul ve taahhüt eder. Her taraf, tapu müdürlüğünün kendisinden isteyeceği ' +
    'bilgi ve belgeleri gecikmeden verir.',
  subject: 'landRegistration',
  note: 'Tarihi, mahkemenin şerh vermesi için geçecek süreyi hesaba katarak belirleyin.',
};
