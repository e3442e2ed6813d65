import { SHORT_INVITATION_WORDS as WORDS } from '../../content/contacts/shortInvitationWords';
import { bureauPlace, MEETING_MODES } from '../../content/records/recordWords';
import type { ContactPerson } from '../../domain/contacts/contact';
import { formatDayInFull, toDate } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { isDisputant } from '../../domain/party';
import { mediatorName, type Profile } from '../../domain/profile';
import type { Session } from '../../domain/session';
import { capitalise, joinWithAnd } from '../../domain/turkishText';

interface ShortInvitation {
  subject: string;
  body: string;
  namesMeeting: boolean;
}

function placeOf({ mode, place }: Session): string {
  if (mode === 'inPerson') return place;
  return [capitalise(MEETING_MODES[mode]), place].filter(Boolean).join(', ');
}

function meetingLines(session: Session, isFirst: boolean): string[] {
  const place = placeOf(session);
  return [
    WORDS.invited(isFirst ? WORDS.firstMeeting : WORDS.laterMeeting),
    WORDS.when(formatDayInFull(session.day), session.time),
    place && WORDS.where(place),
    WORDS.askForReply,
  ];
}

function signatureLines(profile: Profile): string[] {
  const { registryNo, phone } = profile;
  return [WORDS.mediator(mediatorName(profile)).trim(), registryNo && WORDS.registryNo(registryNo), phone];
}

/** For a text message or an e-mail. Null once the mediation is over, and for one who only signs. */
export function shortInvitation(dossier: Dossier, person: ContactPerson, now: Date): ShortInvitation | null {
  const { file, sessions, profile } = dossier;
  const parties = dossier.parties.filter((party) => isDisputant(party) && person.partyIds.includes(party.id));
  if (file.ending || file.status !== 'active' || parties.length === 0) return null;

  const standing = person.kind
    ? WORDS.asRepresentative(joinWithAnd(parties.map(({ name }) => name)))
    : WORDS.asParty;
  const bureau = `${bureauPlace(file.bureau)} Arabuluculuk Bürosu`.trim();
  const session = sessions.find(({ day, time }) => toDate(day, time) >= now);
  const lines = [
    WORDS.greeting(person.name),
    file.kind === 'precondition'
      ? WORDS.assigned(standing, bureau, file.fileNo)
      : WORDS.chosen(standing, file.fileNo),
    ...(session ? meetingLines(session, session === sessions[0]) : [WORDS.toBeArranged]),
    ...signatureLines(profile),
  ];
  return {
    subject: WORDS.subject(file.fileNo),
    body: lines.filter(Boolean).join('\n'),
    namesMeeting: session !== undefined,
  };
}
