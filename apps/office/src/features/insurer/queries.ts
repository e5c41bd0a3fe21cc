import type { ResultOf } from 'gql.tada';
import { pick, read } from '../../api/client.ts';
import { graphql } from '../../api/graphql.ts';

const insurerQuery = graphql(`
  query Insurer {
    insurer {
      name
      isDemo
      country
      brand {
        light
        dark
      }
    }
  }
`);

export type Insurer = ResultOf<typeof insurerQuery>['insurer'];

export const loadInsurer = async () => pick(await read(insurerQuery, {}), (data) => data.insurer);
