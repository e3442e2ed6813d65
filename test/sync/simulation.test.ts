import { simulate } from './simulate';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 25) }, (_, index) => index + 1);

const rankOf = ({ updatedAt, row }) => updatedAt + (row ? JSON.stringify(row) : '');

function latestOfEachRow(writes) {
  const inOrder = writes.toSorted((a, b) => (rankOf(a) < rankOf(b) ? -1 : 1));
  return [...new Map(inOrder.map((write) => [write.id, write])).values()];
}

describe.each(SEEDS)('three phones, seed %i', (seed) => {
  let writes;
  let holdings;

  beforeAll(async () => {
    ({ writes, holdings } = await simulate(seed));
  });

  const finalRow = (id) =>
    Object.values(holdings[0])
      .flat()
      .find((row) => row.id === id) ?? null;
  const was = (event, fileId) => writes.some((write) => write.event === event && write.id === fileId);

  test('end with the same data, and so does a phone that joins afterwards', () => {
    expect(holdings).toEqual(Array(4).fill(holdings[0]));
  });

  test('keep the latest write to every row outside a purged file', () => {
    const latest = latestOfEachRow(writes.filter(({ fileId }) => !was('purged', fileId)));

    expect(latest.map(({ id }) => finalRow(id))).toEqual(latest.map(({ row }) => row));
  });

  test('keep nothing of a purged file that nobody restored, or edited after a purge', () => {
    const usedSince = (purge) =>
      writes.some(({ id, row, updatedAt }) => id === purge.id && row && updatedAt >= purge.updatedAt);
    const inUse = writes.filter((write) => write.event === 'purged' && usedSince(write)).map(({ id }) => id);
    const purged = writes.filter(
      ({ fileId }) => was('purged', fileId) && !was('restored', fileId) && !inUse.includes(fileId),
    );

    expect(purged.filter(({ id }) => finalRow(id))).toEqual([]);
  });

  test('keep no row without its file', () => {
    const ofFiles = writes.filter(({ row }) => row?.fileId);

    expect(ofFiles.filter(({ id, fileId }) => finalRow(id) && !finalRow(fileId))).toEqual([]);
  });
});
