import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fuzz, FUZZ_TIMEOUT_MS } from './fuzz';
import { mutateBytes, mutateText } from './mutate';

const BACKUP = readFileSync(join(__dirname, '../fixtures/releases/1.0.0/backup.mutabik'));

const LINES_FIELDS_AND_VALUES = [/.*\n/g, /"\w+":"[^"]*",?/g, /(?<=:)[^,}]+/g];

test(
  'a damaged backup is restored whole, or clearly refused with nothing changed',
  async () => {
    const outcomes = await fuzz('backup', (random) => ({
      original: BACKUP,
      damaged: random(2)
        ? mutateBytes(BACKUP, random)
        : Buffer.from(mutateText(BACKUP.toString(), LINES_FIELDS_AND_VALUES, random)),
    }));
    expect([...outcomes]).toEqual(expect.arrayContaining(['read', 'damaged', 'notABackup']));
  },
  FUZZ_TIMEOUT_MS,
);
