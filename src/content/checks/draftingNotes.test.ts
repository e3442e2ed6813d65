import { findClause, findSubTopic } from '../templates/catalogue';
import { DRAFTING_NOTES } from './draftingNotes';

test('every clause that a note stands beside exists', () => {
  expect(DRAFTING_NOTES.flatMap(({ beside }) => beside).filter((key) => !findClause(key))).toEqual([]);
});

test('every sub-topic that a note depends on exists', () => {
  expect(DRAFTING_NOTES.flatMap(({ onlyWith = [] }) => onlyWith).filter((key) => !findSubTopic(key))).toEqual(
    [],
  );
});
