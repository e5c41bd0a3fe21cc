import { useEffect, useEffectEvent, useRef } from 'react';
import { useClient } from 'urql';
import { request } from '../../api/client';
import { graphql } from '../../api/graphql';
import { useSync } from '../../api/sync';
import { push } from '../../device/push';

const AcknowledgePushes = graphql(`
  mutation AcknowledgePushes($ids: [ID!]!) {
    acknowledgePushes(ids: $ids) {
      problems {
        code
      }
    }
  }
`);

/** Calls back once for each push, whether the system delivered it or a sync brought it. */
export function usePushes(onPush: (payload: Record<string, unknown>) => void) {
  const client = useClient();
  const { data, refresh } = useSync();
  const stored = data?.pushes;
  const seen = useRef(new Set<string>());
  const deliver = useEffectEvent(onPush);

  useEffect(
    () =>
      push.onReceived((payload) => {
        deliver(payload);
        void refresh();
      }),
    [refresh],
  );

  useEffect(() => {
    if (!stored?.length) return;
    for (const payload of stored) {
      if (!seen.current.has(payload.id)) deliver(payload);
      seen.current.add(payload.id);
    }
    request(client, AcknowledgePushes, { ids: stored.map(({ id }) => id) }).catch(() => undefined);
  }, [client, stored]);
}
