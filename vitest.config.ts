import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const SERVER = 'server/src/**';

/** These run once, not on each engine. The suffix says what they need. */
const UNIT = `${SERVER}/*.unit.test.ts`;
const OCR = `${SERVER}/*.ocr.test.ts`;
const SYSTEM = `${SERVER}/*.system.test.ts`;
const POSTGRES_ONLY = `${SERVER}/*.postgres.test.ts`;
const EMBEDDED_ONLY = `${SERVER}/*.embedded.test.ts`;

function onEngine(name: string, otherEngine: string): TestProjectInlineConfiguration {
  return {
    extends: true,
    test: {
      name,
      include: [`${SERVER}/*.test.ts`],
      exclude: [UNIT, OCR, SYSTEM, otherEngine],
      globalSetup: `server/src/testing/setup-${name}.ts`,
    },
  };
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Files share a process, so that modules load and PGlite's WebAssembly compiles only once.
    isolate: false,
    projects: [
      { extends: true, test: { name: 'unit', include: ['core/src/**/*.test.ts', UNIT] } },
      { extends: true, test: { name: 'ocr', include: [OCR] } },
      {
        extends: true,
        test: {
          name: 'system',
          include: [SYSTEM],
          globalSetup: 'server/src/testing/setup-postgres.ts',
        },
      },
      onEngine('embedded', POSTGRES_ONLY),
      onEngine('postgres', EMBEDDED_ONLY),
    ],
  },
});
