import type { Day } from '../../domain/day';

/** A text between the app's publisher and the mediator. */
export interface Policy {
  title: string;
  revisedOn: Day;
  sections: { heading: string; paragraphs: string[] }[];
}
