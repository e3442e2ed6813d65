import { z } from 'zod';
import * as rules from '../../components/form/rules';
import type { EditorForm } from '../../components/form/useEditorForm';
import { CONTACT_MEANS, CONTACT_RESULTS, type Contact } from '../../domain/contacts/contact';
import { usualTarget, type Person } from '../../domain/contacts/peopleOf';
import { dayOf, timeOf, type Day } from '../../domain/day';
import { i18n } from '../../i18n';

/** In place of one person's id, as when the same letter is posted to sixty co-owners. */
export const EVERY_PARTY = 'everyParty';

export const contactSchema = (today: Day, personIds: string[]) =>
  z.object({
    personId: z
      .string()
      .nullable()
      .pipe(z.enum(personIds, i18n.t('contacts.editor.personRequired'))),
    means: z.enum(CONTACT_MEANS),
    target: rules.address,
    day: z.string().refine((day) => day <= today, i18n.t('contacts.editor.inFuture')),
    time: z.string(),
    result: z
      .enum(CONTACT_RESULTS)
      .nullable()
      .pipe(z.enum(CONTACT_RESULTS, i18n.t('contacts.editor.resultRequired'))),
    remark: rules.line,
  });

type ContactSchema = ReturnType<typeof contactSchema>;
export type TypedContact = z.input<ContactSchema>;
export type ParsedContact = z.output<ContactSchema>;
export type ContactForm = EditorForm<TypedContact, ParsedContact>;

export function typedContact({ person, means, target, day, time, result, remark }: Contact): TypedContact {
  return { personId: person.id, means, target, day, time, result, remark };
}

export function blankTypedContact(now: Date, person: Person | undefined): TypedContact {
  return {
    personId: person?.id ?? null,
    means: 'call',
    target: person ? usualTarget(person, 'call') : '',
    day: dayOf(now),
    time: timeOf(now),
    result: null,
    remark: '',
  };
}
