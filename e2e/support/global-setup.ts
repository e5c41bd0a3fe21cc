export { prepareDemoTemplate as default } from '@insurance/test-support/demo';
