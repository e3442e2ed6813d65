import { useCallback, useId, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { placeholderOf } from '../../../content/templates/catalogue';
import { isSameData } from '../../../domain/isSameData';
import { createQueue } from '../../../domain/queue';
import type { Value } from '../../../domain/value';
import { useApp } from '../../../stores/appCore';
import type { DraftActions } from '../../../stores/drafts/draftStore';
import { valueEdit } from '../../../stores/drafts/edits';
import { forgetInput, keepInput } from '../../../stores/drafts/keptInput';
import type { Draft } from '../../../stores/drafts/loadDraft';
import { showToast } from '../../../stores/toastStore';
import { useAutosave } from '../../../stores/useAutosave';
import type { Question } from './useFilling';
import type { ValueFormat } from './valueFormat';

/** What the sheet's buttons do to the input in it. */
export interface InputHandle {
  /** Saves. False if something cannot be read, which then shows its error. */
  submit(): Promise<boolean>;
  /** Saves what can be read, and keeps the rest for the next visit. */
  leave(): Promise<void>;
  /** Drops the mediator's value for the one that the app works out. */
  resetTo(automatic: Value): Promise<void>;
}

export interface InputProps {
  question: Question;
  actions: DraftActions;
  ref?: Ref<InputHandle>;
  /** What Return does. */
  onSubmit?: () => void;
}

/** What every field of an input needs to know. */
export interface ValueForm {
  draft: Draft;
  /** From then on an error shows even while its field is being typed in. */
  submitted: boolean;
  onBlur(): void;
}

/** Input that was kept aside gives way to a value that has been stored since, as by another phone. */
function keptIfCurrent<Typed>(
  { key, draft, keptInput = {} }: Question,
  format: ValueFormat<Typed>,
): Typed | undefined {
  const kept = keptInput.typed as Typed | undefined;
  const stored = draft.source.values[key];
  if (!kept || !stored) return kept;
  const knownThen = [format.read(kept).value, keptInput.replaces];
  return knownThen.some((value) => isSameData(stored, value)) ? kept : undefined;
}

/** Holds what is typed for one placeholder, and saves it by the autosave rule. */
export function useValueForm<Typed>({ question, actions, ref }: InputProps, format: ValueFormat<Typed>) {
  const { key, draft } = question;
  const { t } = useTranslation();
  const app = useApp();
  const visit = useId();
  const [inDraft] = useState(() => format.typedFrom(draft.rendered.valueOf(key)));
  const [typed, setTyped] = useState(() => keptIfCurrent(question, format) ?? inDraft);
  const [submitted, setSubmitted] = useState(false);
  const [inTurn] = useState(createQueue);
  const latest = useRef(typed);
  const saved = useRef(inDraft);

  async function saveLatest() {
    const input = latest.current;
    if (input === saved.current) return;
    const { value, valid } = format.read(input);
    const replaces = format.read(saved.current).value;
    // A value that was only looked at is not stored, or it would stop following the file.
    const changed = !isSameData(value, replaces);
    await Promise.all([
      changed && actions.edit((current) => valueEdit(current, key, value), visit),
      keepInput(app, draft.document, key, { typed: input, replaces }),
    ]);
    saved.current = input;
    if (valid) await forgetInput(app, draft.document, key);
  }
  // A blur and a button can ask at the same moment, and only the first has anything to save.
  const save = () => inTurn(saveLatest);
  const autosave = useAutosave(save);

  const change = useCallback(
    (update: (typed: Typed) => Typed) => {
      latest.current = update(latest.current);
      setTyped(latest.current);
      autosave.touch();
    },
    [autosave],
  );

  useImperativeHandle(ref, () => ({
    async submit() {
      setSubmitted(true);
      await save();
      return format.read(latest.current).valid;
    },
    leave() {
      // Even with no keystroke, since the input may hold a value that an earlier visit could not save.
      if (format.read(latest.current).valid) autosave.touch();
      else if (latest.current !== inDraft)
        showToast(app, { message: t('drafts.value.keptAside', { label: placeholderOf(key).label }) });
      return autosave.flush();
    },
    async resetTo(automatic) {
      Keyboard.dismiss();
      change(() => format.typedFrom(automatic));
      saved.current = latest.current;
      await actions.edit((current) => valueEdit(current, key, null), visit);
      await forgetInput(app, draft.document, key);
    },
  }));

  const form = useMemo(
    (): ValueForm => ({ draft, submitted, onBlur: autosave.flush }),
    [draft, submitted, autosave],
  );
  return { typed, change, form };
}
