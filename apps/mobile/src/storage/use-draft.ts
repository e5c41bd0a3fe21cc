import { useState } from 'react';
import { useRecord, useVault } from './use-vault';

/**
 * What was typed and not yet sent. It waits through leaving the screen, a restart and an expired
 * sign-in. Call `save` with each change, and `discard` once it is sent or empty.
 */
export function useDraft<Value>(key: string) {
  const { work } = useVault();
  const [saveFailed, setSaveFailed] = useState(false);
  const record = `draft/${key}`;
  const write = (value: Value | undefined) =>
    work.set(record, value).then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  return {
    value: useRecord<Value>(work, record),
    save: (value: Value) => write(value),
    discard: () => write(undefined),
    /** The device is full: the draft lasts only while the app runs. */
    saveFailed,
  };
}
