import { useEffect, useState } from 'react';
import type { Answer } from '../../api/client.ts';
import type { Live } from '../../api/use-live.ts';
import { freshLink, type Attachment } from './queries.ts';

/**
 * A link for showing a file now. Unlike `useLive` it asks again only on request: a new link would
 * load the file anew, and lose the place in it. `broke` reports that the link did not work.
 */
export function useLink({ customerId, id }: Attachment): Live<string | null> & {
  broke: () => void;
} {
  const [tries, setTries] = useState(0);
  const [last, setLast] = useState<Partial<Answer<string | null>> & { tries?: number }>({});

  useEffect(() => {
    let wanted = true;
    void freshLink({ customerId, id }).then((answer) => wanted && setLast({ ...answer, tries }));
    return () => void (wanted = false);
  }, [customerId, id, tries]);

  return {
    data: last.data,
    failure: last.failure,
    loading: last.tries !== tries,
    retry: () => setTries(tries + 1),
    broke: () => setLast({ failure: navigator.onLine ? 'failed' : 'offline', tries }),
  };
}
