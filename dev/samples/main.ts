import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { agreementBody } from '../../src/documents/agreement/agreementBody';
import { DISPUTE_TYPES } from '../../src/domain/caseFile';
import { writeUdf } from '../../src/udf/writeUdf';
import { readableText } from './readableText';
import { sampleAgreements } from './sampleAgreements';

const USAGE = `Usage: npm run samples -- DIR [--text] [--all] [--type TYPE]
  --text  write a .txt beside each .udf
  --all   also write each branch of each sub-topic, with its optional clauses
  --type  only one of: ${DISPUTE_TYPES.join(', ')}`;

async function main() {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { text: { type: 'boolean' }, all: { type: 'boolean' }, type: { type: 'string' } },
  });
  const [directory] = positionals;
  const types = DISPUTE_TYPES.filter((type) => !flags.type || type === flags.type);
  if (!directory || types.length === 0) throw new Error(USAGE);

  const samples = types
    .flatMap((type) => sampleAgreements(type, { everyBranch: flags.all }))
    .map(({ name, agreement }) => ({ name, body: agreementBody(agreement) }));

  await mkdir(directory, { recursive: true });
  for (const { name, body } of samples) {
    await writeFile(join(directory, `${name}.udf`), await writeUdf(body));
    if (flags.text) await writeFile(join(directory, `${name}.txt`), readableText(body));
  }
  console.log(`Wrote ${samples.length} documents to ${directory}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
