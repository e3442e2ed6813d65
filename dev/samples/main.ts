import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { agreementBody } from '../../src/documents/agreement/agreementBody';
import type { DocumentBody } from '../../src/documents/documentBody';
import { recordBody } from '../../src/documents/records/recordBody';
import { DISPUTE_TYPES, type DisputeType } from '../../src/domain/caseFile';
import { writeUdf } from '../../src/udf/writeUdf';
import { readableText } from './readableText';
import { MATTERS, sampleRecords } from './records/sampleRecords';
import { sampleAgreements } from './sampleAgreements';

const USAGE = `Usage: npm run samples -- DIR [--text] [--all] [--type TYPE]
  --text  write a .txt beside each .udf
  --all   also write each branch of each sub-topic and record, with its optional clauses
  --type  only one of: ${DISPUTE_TYPES.join(', ')}`;

function samplesOf(type: DisputeType, everyBranch?: boolean): { name: string; body: DocumentBody }[] {
  const agreements = sampleAgreements(type, { everyBranch }).map(({ name, agreement }) => ({
    name,
    body: agreementBody(agreement),
  }));
  const records = sampleRecords(type, { everyBranch }).map(({ name, record }) => ({
    name,
    body: recordBody(record),
  }));

  // The agreement of the records' own file completes each set.
  const suffix = `-${MATTERS[type].subTopic}`;
  const ofTheSets = agreements
    .filter(({ name }) => name.endsWith(suffix))
    .map(({ name, body }) => ({ name: name.replace(suffix, ''), body }));
  return [...agreements, ...records, ...ofTheSets];
}

async function main() {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { text: { type: 'boolean' }, all: { type: 'boolean' }, type: { type: 'string' } },
  });
  const [directory] = positionals;
  const types = DISPUTE_TYPES.filter((type) => !flags.type || type === flags.type);
  if (!directory || types.length === 0) throw new Error(USAGE);

  const samples = types.flatMap((type) => samplesOf(type, flags.all));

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
