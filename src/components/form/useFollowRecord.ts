import { useEffect, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { changedFields } from '../../domain/changedFields';

/**
 * Keeps each field that was left alone as the record has it, or the form's next save would undo what sync has
 * brought meanwhile. `record` is null while there is nothing to follow.
 */
export function useFollowRecord<Typed extends FieldValues>(
  { getValues, setValue }: Pick<UseFormReturn<Typed>, 'getValues' | 'setValue'>,
  record: Typed | null,
): void {
  const taken = useRef(record);

  useEffect(() => {
    if (!record || !taken.current) return;
    const edited = changedFields(getValues(), taken.current);
    for (const [name, value] of Object.entries(changedFields(record, taken.current))) {
      if (name in edited) continue;
      taken.current = { ...taken.current, [name]: value };
      setValue(name as FieldPath<Typed>, value);
    }
  }, [getValues, setValue, record]);
}
