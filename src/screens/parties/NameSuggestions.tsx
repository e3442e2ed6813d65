import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApp } from '../../stores/appCore';
import { finishDictation } from '../../stores/dictation/dictationStore';
import { useEarlierParties, useEarlierRepresentatives, type Earlier } from '../../stores/reuse/reuseQueries';
import { fillParty, fillRepresentative } from './fillFromEarlier';
import type { PartyForm, TypedParty, TypedRepresentative } from './partyForm';
import { SuggestionStrip } from './SuggestionStrip';
import { useFormUndo } from './useFormUndo';

interface TypedName {
  text: string;
  /** The place of the representative whose name it is; undefined for the party's own. */
  index?: number;
}

function typedNameIn(values: TypedParty, changedField = ''): TypedName | null {
  if (changedField === 'name') return { text: values.name };
  const index = values.representatives.findIndex(
    (_, place) => changedField === `representatives.${place}.name`,
  );
  const representative = values.representatives[index];
  return representative ? { text: representative.name, index } : null;
}

interface NameSuggestionsProps {
  form: PartyForm;
  fileId?: string;
  inFile: TypedRepresentative[];
}

/** People of earlier files, for the name that is being typed. It belongs above the keyboard, which would hide a list. */
export function NameSuggestions({ form, fileId, inFile }: NameSuggestionsProps) {
  const { t } = useTranslation();
  const app = useApp();
  const { watch, getValues } = form;
  const offerUndo = useFormUndo();
  const [typed, setTyped] = useState<TypedName | null>(null);
  const index = typed?.index;
  const parties = useEarlierParties(typed && index === undefined ? typed.text : '', fileId);
  const representatives = useEarlierRepresentatives(typed && index !== undefined ? typed.text : '', fileId);

  useEffect(
    () => watch((_, { name }) => setTyped(typedNameIn(getValues(), name))).unsubscribe,
    [watch, getValues],
  );

  async function pick({ fileNo }: Earlier<unknown>, fill: () => () => void) {
    // A field that is still in use would keep its half-typed name.
    await finishDictation(app);
    Keyboard.dismiss();
    const putBack = fill();
    setTyped(null);
    offerUndo(t('parties.earlier.filled', { fileNo }), putBack);
  }

  if (!typed) return null;
  return index === undefined ? (
    <SuggestionStrip people={parties} onPick={(party) => pick(party, () => fillParty(form, party))} />
  ) : (
    <SuggestionStrip
      people={representatives}
      onPick={(person) => pick(person, () => fillRepresentative(form, index, person, inFile))}
    />
  );
}
