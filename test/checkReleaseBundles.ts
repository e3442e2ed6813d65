import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

// `npm run bundles` exports what the stores would get, and fails if a module of dev/ or test/ is in it.

const OUTPUT = join('dist', 'release');

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT, ...process.argv.slice(2)], {
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const folder = join(OUTPUT, '_expo', 'static', 'js', platform);
  const [bundle, sourceMap] = readdirSync(folder)
    .sort()
    .map((name) => join(folder, name));
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const own = sources.filter((source) => !source.includes('node_modules/'));
  if (!own.some((source) => source.endsWith('App.tsx')))
    throw new Error(`The ${platform} source map does not list the app`);

  const strays = own.filter((source) => /(^|\/)(dev|test|bench|server)\/|\.test\./.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(
    `${platform}: ${(statSync(bundle).size / 1e6).toFixed(1)} MB, ${own.length} own modules, no stand-in`,
  );
}
