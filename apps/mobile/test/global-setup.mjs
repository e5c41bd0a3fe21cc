import { prepareDemoTemplate } from '@insurance/test-support/demo';

export default async function setUp() {
  globalThis.removeDemoTemplate = await prepareDemoTemplate();
}
