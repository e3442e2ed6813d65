import { referencesOn } from '../../content/references';
import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { choiceValue, dateValue, textValue, type Values } from '../../domain/value';

/** What the dossier tells any document. */
export function valuesFromDossier({ file, parties, sessions, profile }: Dossier, today: Day): Values {
  const firstSession = sessions.find(({ day }) => day <= today);
  return {
    fileKind: choiceValue(file.kind),
    fileType: choiceValue(file.type),
    preconditionBasis: textValue(referencesOn('basis', file)),
    processStartDate: firstSession && dateValue(firstSession.day),
    suitCourt: textValue(file.suitCourt),
    suitDocketNo: textValue(file.suitNo),
    mediatorIban: { kind: 'iban', iban: profile.iban, bank: profile.bank, holder: profile.name },
    mediatorStatus: choiceValue(profile.publicServant ? 'publicServant' : 'selfEmployed'),
    copyCount: { kind: 'count', count: parties.length + 1 },
  };
}
