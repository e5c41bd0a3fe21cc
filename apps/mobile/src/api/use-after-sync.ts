import { useEffect, useEffectEvent, useState } from 'react';
import { useVault } from '../storage/use-vault';
import { oneAfterAnother } from './one-after-another';
import { useSync } from './sync';

/**
 * Runs `work` after each sync that succeeds, one run at a time, where the device keeps data. A run
 * that fails is made up for by the next.
 */
export function useAfterSync(work: () => Promise<unknown>) {
  const { successes } = useSync();
  const { lasting } = useVault();
  const [inTurn] = useState(() => oneAfterAnother());
  const start = useEffectEvent(() => void inTurn(() => work().catch(() => undefined)));
  useEffect(() => {
    if (lasting && successes > 0) start();
  }, [lasting, successes]);
}
