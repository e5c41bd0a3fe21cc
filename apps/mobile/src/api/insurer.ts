import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferences } from '../device/preferences';
import { publicClient, request } from './client';
import { graphql, type ResultOf } from './graphql';

const InsurerQuery = graphql(`
  query Insurer {
    insurer {
      name
      servicePhone
      timeZone
      country
      isDemo
      smsAvailable
      hotlines {
        assistance
        legal
      }
      analytics {
        url
        token
      }
      brand {
        light
        dark
      }
    }
  }
`);

type Insurer = ResultOf<typeof InsurerQuery>['insurer'];

/** Public facts, kept on the device so that the app has its name and colour without a network. */
const useInsurerStore = create(
  persist((): { insurer: Insurer | null } => ({ insurer: null }), {
    name: 'insurer',
    storage: createJSONStorage(() => preferences),
  }),
);

/** Null until the API has answered once on this device. */
export const useInsurer = () => useInsurerStore(({ insurer }) => insurer);

export const knownInsurer = () => useInsurerStore.getState().insurer;

export async function refreshInsurer() {
  const answer = await request(publicClient, InsurerQuery, {}).catch(() => null);
  if (answer) useInsurerStore.setState({ insurer: answer.insurer });
}
