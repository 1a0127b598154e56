import { embeddedTemplate } from './templates';

export async function setup(): Promise<void> {
  await embeddedTemplate();
}
