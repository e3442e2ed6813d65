import { textIn, type Values } from '../../domain/value';
import { writeTokens } from '../notation/tokens';

/** With no sub-topic, the whole settlement is typed as one value, though it is wording like any other. */
export function withFreeTerms(text: string, values: Values): string {
  const terms = textIn(values.agreedTerms);
  return terms ? text.replace('{{agreedTerms}}', () => writeTokens([{ type: 'text', text: terms }])) : text;
}
