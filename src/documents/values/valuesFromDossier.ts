import { referencesOn } from '../../content/references';
import type { Day } from '../../domain/day';
import type { Dossier } from '../../domain/dossier';
import { choiceValue, countValue, textValue, type Values } from '../../domain/value';
import { presumedStart } from '../records/startingMeeting';

/** What the dossier tells any document. */
export function valuesFromDossier(dossier: Dossier, today: Day): Values {
  const { file, parties, profile } = dossier;
  return {
    fileKind: choiceValue(file.kind),
    fileType: choiceValue(file.type),
    preconditionBasis: textValue(referencesOn('basis', file)),
    processStartDate: presumedStart(dossier, today),
    suitCourt: textValue(file.suitCourt),
    suitDocketNo: textValue(file.suitNo),
    mediatorIban: { kind: 'iban', iban: profile.iban, bank: profile.bank, holder: profile.name },
    mediatorStatus: choiceValue(profile.publicServant ? 'publicServant' : 'selfEmployed'),
    copyCount: countValue(parties.length + 1),
  };
}
