import type { TestProject } from 'vitest/node';
import { postgresWithTemplate } from './templates';

declare module 'vitest' {
  interface ProvidedContext {
    /** Given only to the tests that run on real PostgreSQL. */
    clusterUrl?: string;
  }
}

export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const cluster = await postgresWithTemplate();
  project.provide('clusterUrl', cluster.url);
  return cluster.stop;
}
