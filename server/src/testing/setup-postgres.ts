import type { TestProject } from 'vitest/node';
import { embeddedTemplate, postgresWithTemplate } from './templates';

declare module 'vitest' {
  interface ProvidedContext {
    /** Given only to the tests that run on real PostgreSQL. */
    clusterUrl?: string;
  }
}

export async function setup(project: TestProject): Promise<() => Promise<void>> {
  // Some of these tests move data from one engine to the other.
  await embeddedTemplate();
  const cluster = await postgresWithTemplate();
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
