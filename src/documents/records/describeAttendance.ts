import { REPRESENTATIVE_RELATIONS, ROLE_PLURALS } from '../../content/documentWords';
import { ROLE_NAMES } from '../../content/names';
import { MEETING_MODES, THEIR_REPRESENTATIVE } from '../../content/records/recordWords';
import { formatDay } from '../../domain/day';
import { titledName } from '../../domain/party';
import { joinWithAnd, tidyLine } from '../../domain/turkishText';
import { dottedBlank } from '../values/dottedBlank';
import { lacksOfficer, type Meeting, type Participation } from './meeting';

function wayOfAttending(part: Participation, plural: boolean): string {
  const relations = plural ? THEIR_REPRESENTATIVE : REPRESENTATIVE_RELATIONS;
  const agents = part.representatives.map((person) => `${relations[person.kind]} ${titledName(person)}`);
  if (lacksOfficer(part))
    return `${joinWithAnd([`yetkilisi ${dottedBlank('Adı soyadı')}`, ...agents])} aracılığıyla`;
  if (!part.inPerson) return `${joinWithAnd(agents)} aracılığıyla`;
  return agents.length > 0 ? `${joinWithAnd(agents)} ile birlikte bizzat` : 'bizzat';
}

function predicate(part: Participation, plural = false): string {
  switch (part.status) {
    case 'present':
      return `toplantıya ${wayOfAttending(part, plural)}${part.remote ? ', telekonferansla' : ''} katılmıştır.`;
    case 'absent':
      return 'toplantıya katılmamış ve mazeret bildirmemiştir.';
    case 'excused':
      return `mazeret bildirerek toplantıya katılmamıştır (mazeret: ${tidyLine(part.excuse) || dottedBlank('Mazeret')}).`;
    case 'notReached':
      return `${plural ? 'kendilerine' : 'kendisine'} ulaşılamadığı için toplantıda yer almamıştır.`;
    case 'notInvited':
      return 'bu toplantıya davet edilmemiştir.';
    case 'unknown':
      return `${dottedBlank('Katılım durumu')}.`;
  }
}

/** A sentence for each party, but one for all on a side who took part in the same way. */
export function describeAttendance({ participations }: Meeting): string {
  const groups = new Map<string, { first: Participation; names: string[] }>();
  for (const part of participations) {
    const key = part.party.role + predicate(part);
    const group = groups.get(key) ?? { first: part, names: [] };
    group.names.push(part.party.name);
    groups.set(key, group);
  }
  return [...groups.values()]
    .map(({ first, names }) => {
      const plural = names.length > 1;
      const side = (plural ? ROLE_PLURALS : ROLE_NAMES)[first.party.role];
      return `${side} ${joinWithAnd(names)}, ${predicate(first, plural)}`;
    })
    .join(' ');
}

/** A teleconference's link stays out of a record that goes to court. */
function whenAndWhere({ session }: Meeting): string {
  if (!session) return dottedBlank('Tarih, saat ve yer');
  const { day, time, mode, place } = session;
  const address = mode !== 'remote' && place ? ` (${place})` : '';
  return `${formatDay(day)}, saat ${time}, ${MEETING_MODES[mode]}${address}`;
}

/** A paragraph for each meeting. */
export function describeMeetings(meetings: readonly Meeting[]): string {
  if (meetings.length === 0) return 'Süreçte toplantı yapılmamıştır.';
  return meetings
    .map((meeting, index) => {
      const name = index === 0 ? 'İlk toplantı' : `${index + 1}. toplantı`;
      return `${name}: ${whenAndWhere(meeting)}. ${describeAttendance(meeting)}`;
    })
    .join('\n');
}
