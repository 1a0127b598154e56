import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import { ensurePrograms, type Program } from './programs';
import { run, secondsSince } from './run';

// `npm test` runs every check, and `npm test -- unit server` the named ones. Each check keeps to
// about one core, and they run side by side, the longest first.

interface Check {
  command: string;
  cwd?: string;
  needs?: Program[];
}

const TSC = 'node node_modules/typescript-native/bin/tsc';
const VITEST = 'npx vitest run --maxWorkers 1 --silent=passed-only';
const BUILD = 'npx tsx scripts/build.ts';

const CHECKS: Record<string, Check> = {
  browser: { command: `${BUILD} web && npx playwright test`, needs: ['chromium'] },
  embedded: { command: `${VITEST} --project embedded` },
  postgres: { command: `${VITEST} --project postgres`, needs: ['postgresql'] },
  lint: { command: 'npx eslint --max-warnings 0 .' },
  screens: { command: 'npx jest --runInBand', cwd: 'app' },
  bundles: {
    command:
      'npx expo export -p ios -p android --no-bytecode --no-minify --output-dir ../.cache/native',
    cwd: 'app',
  },
  ocr: { command: `${VITEST} --project ocr` },
  unit: { command: `${VITEST} --project unit` },
  types: { command: `${TSC} -p . && ${TSC} -p app` },
  imports: { command: 'npx depcruise core/src server/src app/src' },
  format: { command: 'npx prettier --check .' },
};

/** It needs SeaweedFS and Linux's `unshare`, so it runs only when named. */
const NAMED_ONLY: Record<string, Check> = {
  system: { command: `${VITEST} --project system`, needs: ['postgresql'] },
};
const KNOWN = { ...CHECKS, ...NAMED_ONLY };

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const queue = names.map((name) => {
  const check = KNOWN[name];
  if (check) return { name, ...check };
  console.error(`There is no check "${name}". Choose from: ${Object.keys(KNOWN).join(', ')}`);
  return process.exit(1);
});

await ensurePrograms(queue.flatMap(({ needs = [] }) => needs));
await run(`${BUILD} server`);

const started = performance.now();
const failedChecks: string[] = [];
let passed = 0;

async function work(): Promise<void> {
  for (let check = queue.shift(); check; check = queue.shift()) {
    const began = performance.now();
    console.log(`${check.name}: started`);
    try {
      const output = stripVTControlCharacters(await run(check.command, check));
      const tests = [...output.matchAll(/(\d+) passed/g)].map(([, count]) => Number(count));
      passed += Math.max(0, ...tests);
      const count = tests.length > 0 ? `${Math.max(...tests)} tests, ` : '';
      console.log(`${check.name}: ok (${count}${secondsSince(began)})`);
    } catch (error) {
      failedChecks.push(check.name);
      console.log(`${check.name}: FAILED (${secondsSince(began)})\n${(error as Error).message}`);
    }
  }
}

await Promise.all(Array.from({ length: Math.min(availableParallelism(), 3) }, work));
const failures = failedChecks.length > 0 ? ` Failed: ${failedChecks.join(', ')}.` : '';
console.log(`\nFinished in ${secondsSince(started)}.${failures}`);
console.log(`${passed} passed, ${failedChecks.length} failed`);
process.exitCode = failedChecks.length > 0 ? 1 : 0;
