import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { buildServer } from './build-server';
import { buildWeb, WEB_DIR } from './build-web';
import { fingerprint } from './files';
import { secondsSince } from './run';

// Builds each part whose sources have changed. `--quick` skips the slow, best compression.

const { values, positionals } = parseArgs({
  options: { quick: { type: 'boolean', default: false } },
  allowPositionals: true,
});

const SHARED = ['package-lock.json', 'scripts', 'core/src'];

const PARTS = [
  {
    name: 'server',
    title: 'the server',
    sources: [...SHARED, 'server/src', 'server/assets'],
    output: 'dist/main.js',
    build: buildServer,
  },
  {
    name: 'web',
    title: 'the web app, which takes a few minutes the first time',
    sources: [...SHARED, 'app/src', 'app/assets', 'app/public', 'app/app.config.ts'],
    output: `${WEB_DIR}/index.html`,
    variant: values.quick ? 'quick' : '',
    build: () => buildWeb(values),
  },
];

mkdirSync('.cache/built', { recursive: true });
for (const { name, title, sources, output, variant = '', build } of PARTS) {
  if (positionals.length > 0 && !positionals.includes(name)) continue;
  const record = `.cache/built/${name}`;
  const current = fingerprint(sources) + variant;
  if (existsSync(output) && existsSync(record) && readFileSync(record, 'utf8') === current)
    continue;

  // Progress goes to standard error, which leaves `npm pack` its own output.
  console.error(`Building ${title}...`);
  const started = performance.now();
  rmSync(record, { force: true });
  await build();
  writeFileSync(record, current);
  console.error(`  done in ${secondsSince(started)}`);
}
