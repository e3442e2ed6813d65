import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fuzz, FUZZ_TIMEOUT_MS } from './fuzz';
import { mutateBytes, mutateText, pick } from './mutate';

const FORMS = ['application-form.txt', 'application-form-sub-headings.txt'].map((name) =>
  readFileSync(join(__dirname, '../fixtures', name), 'utf8'),
);

const LINES_LABELS_AND_WORDS = [/.*\n/g, /[^:\n]+/g, /\S+\s?/g, /[^\p{L}\d]/gu];

test(
  'a damaged form is read or clearly refused',
  async () => {
    const outcomes = await fuzz('applicationForm', (random) => {
      const text = mutateText(pick(FORMS, random), LINES_LABELS_AND_WORDS, random);
      return random(2) ? text : new TextDecoder().decode(mutateBytes(Buffer.from(text), random));
    });
    expect([...outcomes].sort()).toEqual(['notAForm', 'read']);
  },
  FUZZ_TIMEOUT_MS,
);
