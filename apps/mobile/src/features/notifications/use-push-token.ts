import { useEffect, useRef } from 'react';
import { useClient } from 'urql';
import { request } from '../../api/client';
import { graphql } from '../../api/graphql';
import { useSync } from '../../api/sync';
import { push } from '../../device/push';
import type { PushToken } from '../../device/push/types';
import { useNotificationTexts } from './texts';

const RegisterPushToken = graphql(`
  mutation RegisterPushToken($input: PushTokenInput!) {
    registerPushToken(input: $input) {
      problems {
        code
      }
    }
  }
`);

/** Registers this device for pushes. What did not get through is tried again with each sync. */
export function usePushToken() {
  const client = useClient();
  const { round } = useSync();
  const channelName = useNotificationTexts()('channel');
  const registered = useRef<string>(null);

  useEffect(() => {
    function register(input: PushToken) {
      if (registered.current === input.token) return;
      registered.current = input.token;
      request(client, RegisterPushToken, { input }).catch(() => (registered.current = null));
    }
    if (registered.current === null) {
      void push.token(channelName).then((result) => {
        if (result.status === 'ok') register(result.value);
      });
    }
    return push.onTokenChanged(register);
  }, [client, channelName, round]);
}
