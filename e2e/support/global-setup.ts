import { embeddedTemplate } from '../../server/src/testing/templates';

export default async function globalSetup() {
  await embeddedTemplate();
}
