import type { ClauseSet } from '../templates/template';
import { chosen, empty, filled, IN_PRECONDITION, IN_VOLUNTARY, onlyWhen, turnoutIs } from './conditions';
import { VENUE_OBJECTION } from './venue';

const TALKS_BEGAN = 'Müzakerelere geçildi';
const TALKS_PUT_OFF = 'Müzakereler başka güne bırakıldı';
const NO_TALKS = 'Müzakerelere geçilmedi';

const AGREED_TO_GO_ON =
  'İlk toplantıya davet edilen ve katılan taraflar ile arabulucu, sürecin devam ettirilmesi konusunda ' +
  'anlaşmıştır.';
const STANDSTILL =
  'Sürecin başlamasından sona ermesine kadar geçen süre, zamanaşımı ve hak düşürücü sürelerin ' +
  'hesaplanmasında dikkate alınmaz.';

/** How the first meeting ended. */
export const firstMeetingResult: ClauseSet = {
  key: 'firstMeetingResult',
  placeholders: {
    afterInformation: {
      kind: 'choice',
      label: 'Bilgilendirmeden sonra',
      options: [TALKS_BEGAN, TALKS_PUT_OFF, NO_TALKS],
    },
    nextMeetingDate: { kind: 'date', label: 'Sonraki toplantının tarihi' },
  },
  clauses: [
    ...onlyWhen(IN_VOLUNTARY, [
      {
        key: 'start',
        title: 'Sürecin başlaması',
        when: [turnoutIs('bothSides'), empty('suitCourt')],
        text:
          `${AGREED_TO_GO_ON} Arabuluculuk süreci, 6325 sayılı Kanun’un 16. maddesi uyarınca, bu durumun ` +
          `tutanakla belgelendiği {{processStartDate}} tarihinde başlamıştır. ${STANDSTILL}`,
      },
      {
        key: 'startDuringSuit',
        title: 'Sürecin başlaması',
        when: [turnoutIs('bothSides'), filled('suitCourt')],
        text:
          `${AGREED_TO_GO_ON} Uyuşmazlık hakkında {{suitCourt}} nezdinde {{suitDocketNo}} esas sayılı dava ` +
          'görüldüğünden süreç, 6325 sayılı Kanun’un 16. maddesi uyarınca, tarafların arabulucuya başvurma ' +
          `iradesini mahkemeye bildirdiği {{processStartDate}} tarihinde başlamıştır. ${STANDSTILL}`,
      },
    ]),
    {
      key: 'venueObjection',
      title: 'Yetki itirazı',
      when: [IN_PRECONDITION, filled('venueObjector')],
      text: VENUE_OBJECTION,
    },
    ...onlyWhen(turnoutIs('bothSides'), [
      {
        key: 'talksBegan',
        title: 'Toplantının sonucu',
        when: [chosen('afterInformation', TALKS_BEGAN)],
        text: 'Bilgilendirmenin ardından müzakerelere geçilmiştir.',
      },
      {
        key: 'talksPutOff',
        title: 'Toplantının sonucu',
        when: [chosen('afterInformation', TALKS_PUT_OFF)],
        text: 'Müzakereler, {{nextMeetingDate}} tarihinde yapılacak toplantıya bırakılmıştır.',
      },
      {
        key: 'noTalks',
        title: 'Toplantının sonucu',
        when: [chosen('afterInformation', NO_TALKS)],
        text: 'Toplantı, müzakerelere geçilmeden sona ermiştir.',
      },
    ]),
    {
      key: 'nobodyInformed',
      title: 'Bilgilendirme',
      when: [IN_PRECONDITION, turnoutIs('nobody')],
      text:
        '{{preconditionBasis}} uyarınca dava şartı olarak yürütülen arabuluculuğun ilk toplantısına katılan ' +
        'olmadığından bilgilendirme yapılamamıştır.',
    },
    {
      key: 'sidesDidNotMeet',
      title: 'Toplantının sonucu',
      when: [turnoutIs('oneSide', 'nobody')],
      text:
        'Taraflar bir araya gelmediğinden bu toplantıda müzakere yapılamamıştır.[[ Sonraki toplantı ' +
        '{{nextMeetingDate}} tarihinde yapılacaktır.]]',
    },
  ],
};
