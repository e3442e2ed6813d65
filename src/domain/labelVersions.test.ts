import fc from 'fast-check';
import { labelVersions } from './labelVersions';

const version = (id, number, hour) => ({ id, number, createdAt: `2027-01-07T${hour}:00:00.000Z` });
const labelsOf = (versions) => labelVersions(versions).map(({ id, label }) => `${id} ${label}`);

test('the highest number is current, also when its phone’s clock was behind', () => {
  expect(labelsOf([version('first', 9, '12'), version('second', 10, '08')])).toEqual([
    'second 10',
    'first 9',
  ]);
});

test('versions with one number get letters in the order in which they were made', () => {
  const versions = [version('late', 2, '15'), version('only', 1, '09'), version('early', 2, '11')];

  expect(labelsOf(versions)).toEqual(['late 2b', 'early 2a', 'only 1']);
});

test('every phone gives the same labels, in whatever order the versions reached it', () => {
  const versions = [version('x', 1, '09'), version('y', 1, '09'), version('z', 1, '09')];

  fc.assert(
    fc.property(fc.shuffledSubarray(versions, { minLength: versions.length }), (shuffled) => {
      expect(labelsOf(shuffled)).toEqual(['z 1c', 'y 1b', 'x 1a']);
    }),
    { seed: 1 },
  );
});
