import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ZodType } from 'zod';
import { changedFields } from '../../domain/changedFields';
import { isSameData } from '../../domain/isSameData';
import { useApp } from '../../stores/appCore';
import { Refusal } from '../../stores/describeFailure';
import { finishDictation } from '../../stores/dictation/dictationStore';
import { reportFailure } from '../../stores/toastStore';
import { forgetUnsavedForm, keepUnsavedForm, type FormId } from '../../stores/unsavedForms';
import { useAutosave } from '../../stores/useAutosave';
import { useFollowRecord } from './useFollowRecord';

interface EditorFormOptions<Typed extends FieldValues, Parsed> {
  id: FormId;
  schema: ZodType<Parsed, Typed>;
  initial: NoInfer<Typed>;
  /** What was typed here before and never saved. */
  unsaved: Partial<NoInfer<Typed>>;
  /** A new record is created only by "Kaydet"; one that exists is also saved as it is typed. */
  isNew: boolean;
  save(parsed: Parsed): Promise<unknown>;
  /** The field under which a refusal by `save` belongs, if any. */
  fieldAtFault?: (refusal: Refusal) => FieldPath<Typed> | null;
  onSaved(): void;
}

export interface EditorControls {
  onFieldBlur(): void;
  submit(): Promise<void>;
  /** True while the form shows text that was typed on an earlier visit. */
  resumed: boolean;
  startOver(): Promise<void>;
  /** No autosave follows `lastWrite`, so that a record which it deletes is not written back. */
  finishWith(lastWrite: () => Promise<unknown>): Promise<void>;
}

export type EditorForm<Typed extends FieldValues, Parsed> = UseFormReturn<Typed, unknown, Parsed> &
  EditorControls;

/** A form that loses nothing: what cannot be saved to its record yet is kept aside until the mediator returns. */
export function useEditorForm<Typed extends FieldValues, Parsed extends FieldValues>(
  options: EditorFormOptions<Typed, Parsed>,
): EditorForm<Typed, Parsed> {
  const { id, schema, initial, unsaved, isNew, save, fieldAtFault, onSaved } = options;
  const { t } = useTranslation();
  const app = useApp();
  const finished = useRef(false);
  const [resumed, setResumed] = useState(Object.keys(unsaved).length > 0);
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, ...unsaved } as DefaultValues<Typed>,
  });

  // The form's own save is not followed: it blanks hidden fields, which the mediator may yet go back to.
  const lastSaved = useRef<Parsed>(null);
  const isOwnSave = isSameData(schema.safeParse(initial).data, lastSaved.current);
  useFollowRecord(form, isNew || isOwnSave ? null : initial);

  /** False when the record refused one field, which then shows why. */
  async function trySave(parsed: Parsed): Promise<boolean> {
    lastSaved.current = parsed;
    try {
      await save(parsed);
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const field = fieldAtFault?.(error);
      if (!field) throw error;
      form.setError(field, { message: error.message });
      return false;
    }
  }

  const autosave = useAutosave(async () => {
    if (finished.current) return;
    const typed = form.getValues();
    // Fields that were left alone are not kept, so that they follow the record and today's date.
    await keepUnsavedForm(app, id, changedFields(typed, initial));
    const parsed = schema.safeParse(typed);
    if (isNew || !parsed.success || finished.current) return;
    if (await trySave(parsed.data)) await forgetUnsavedForm(app, id.formKey);
  });
  useEffect(() => form.watch(autosave.touch).unsubscribe, [form, autosave]);

  async function finishWith(lastWrite: () => Promise<unknown>) {
    finished.current = true;
    try {
      await lastWrite();
    } catch (error) {
      finished.current = false;
      autosave.touch();
      throw error;
    }
    await forgetUnsavedForm(app, id.formKey);
  }

  const refusal = () => new Refusal(t('common.invalid.form'));

  async function saveAndLeave(parsed: Parsed) {
    await finishWith(async () => {
      if (!(await trySave(parsed))) throw refusal();
    });
    onSaved();
  }

  return {
    ...form,
    resumed,
    finishWith,
    onFieldBlur: () => void autosave.flush(),
    async submit() {
      await finishDictation(app);
      await form.handleSubmit(saveAndLeave, () => reportFailure(app, refusal()))();
    },
    async startOver() {
      await finishDictation(app);
      Keyboard.dismiss();
      form.reset(initial);
      autosave.cancel();
      setResumed(false);
      await forgetUnsavedForm(app, id.formKey);
    },
  };
}
