import { referencesOn } from '../../content/references';
import { dateValue, textValue } from '../../domain/value';
import { meetingAt } from './meeting';
import type { RecordFacts, RecordSource } from './recordFacts';
import { recordSigners, signingValues } from './recordSigners';

export function determinationFacts(source: RecordSource): RecordFacts {
  const { dossier, today } = source;
  const everyone = [meetingAt(undefined, dossier)];
  const signers = recordSigners(source, everyone);
  // The mediator was chosen by the first meeting at the latest.
  const firstHeld = dossier.sessions.find(({ day }) => day <= today);

  return {
    meetings: [],
    signers,
    presumed: {
      ...signingValues(source, everyone, signers),
      recordDate: dateValue(firstHeld?.day ?? today),
      recordReferences: textValue(referencesOn('determination', dossier.file)),
    },
  };
}
