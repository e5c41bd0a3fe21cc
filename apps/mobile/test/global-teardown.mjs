export default () => globalThis.removeDemoTemplate();
