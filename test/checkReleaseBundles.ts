import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

// `npm run bundles` exports what the stores would get. It fails on a stand-in, on a way round the subscription's
// gate, and if a native build would lack the billing module.

interface Source {
  path: string;
  code: string;
}

const OUTPUT = join('dist', 'release');
const PLATFORMS = [
  { platform: 'ios', autolinkedAs: 'apple', billingClass: 'StoreBillingModule' },
  {
    platform: 'android',
    autolinkedAs: 'android',
    billingClass: 'app.mutabik.storebilling.StoreBillingModule',
  },
];

/** Whatever else comes to add a version must be listed here and, unless it imports, in `GATED_CALL`. */
const VERSION_MAKERS = ['generateDocument.ts', 'importVersion.ts', 'invitations.ts'];
const ADDS_VERSION = /(?<!function )\baddVersion\(/;
const GATED_CALL = /(?<!function )\b(generateDocument|generateInvitations)\(/;
const GATE = 'if (!(await passGate())) return;';

function readBundle(platform: string) {
  const folder = join(OUTPUT, '_expo', 'static', 'js', platform);
  const [bundle, sourceMap] = readdirSync(folder)
    .sort()
    .map((name) => join(folder, name));
  const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const own: Source[] = sources
    .map((path, index) => ({ path, code: sourcesContent[index] ?? '' }))
    .filter(({ path }) => !path.includes('node_modules/'));
  return { megabytes: statSync(bundle).size / 1e6, own };
}

function checkNoStandIn(own: Source[]) {
  const paths = own.map(({ path }) => path);
  const strays = paths.filter((path) => /(^|\/)(dev|test|bench|server)\/|\.test\./.test(path));
  assert.deepEqual(strays, [], 'The bundle holds code that is not for release');
  assert(
    paths.some((path) => path.endsWith('modules/store-billing/index.ts')),
    'The bundle does not use the stores’ own billing',
  );
}

function checkGate(own: Source[]) {
  const namesOf = (sources: Source[]) => sources.map(({ path }) => basename(path)).sort();

  const makers = own.filter(({ code }) => ADDS_VERSION.test(code));
  assert.deepEqual(namesOf(makers), VERSION_MAKERS, 'A version is made in an unknown place');

  const ungated = own.filter(({ code }) => GATED_CALL.test(code) && !code.includes(GATE));
  assert.deepEqual(namesOf(ungated), [], 'A document is generated without passing the gate');
}

function checkAutolinking(platform: string, billingClass: string) {
  const command = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  const { modules: packages } = JSON.parse(execFileSync('npx', command, { encoding: 'utf8' }));
  const billing = packages.find(({ packageName }) => packageName === 'store-billing');
  assert(billing, `Autolinking does not find modules/store-billing for ${platform}`);

  const linked = platform === 'apple' ? billing.modules[0].class : billing.projects[0].modules[0].classifier;
  assert.equal(linked, billingClass);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT, ...process.argv.slice(2)], {
  stdio: 'inherit',
});

for (const { platform, autolinkedAs, billingClass } of PLATFORMS) {
  const { megabytes, own } = readBundle(platform);
  checkNoStandIn(own);
  checkGate(own);
  checkAutolinking(autolinkedAs, billingClass);
  console.log(
    `${platform}: ${megabytes.toFixed(1)} MB, ${own.length} own modules, no stand-in, gated, billing linked`,
  );
}
