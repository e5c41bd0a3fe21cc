import type { ProfilePart } from '@insurance/domain/profile-rules';
import { graphql, type ResultOf } from '../../api/graphql';
import { useRefreshWithSync } from '../../api/sync';
import { useLiveQuery } from '../../api/use-live-query';

const ProfileQuery = graphql(`
  query Profile {
    me {
      id
      readablePhone
      loginEmail
      bankAccount {
        holder
        iban
      }
      typedAtRegistration {
        readablePhone
        email
      }
      profileChanges {
        id
        part
        state
        rejectionReason
        after {
          street
          postcode
          city
          country
          readablePhone
          email
          holder
          iban
        }
      }
    }
  }
`);

export type Profile = ResultOf<typeof ProfileQuery>['me'];
export type Change = Profile['profileChanges'][number];

/** What the profile shows beyond the sync. */
export function useProfile() {
  const query = useLiveQuery(ProfileQuery, {});
  useRefreshWithSync(query.refresh);
  return { ...query, data: query.data?.me };
}

export const changeOf = (profile: Profile | undefined, part: ProfilePart) =>
  profile?.profileChanges.find((change) => change.part === part);

export const WithdrawChange = graphql(`
  mutation WithdrawProfileChange($part: ProfilePart!) {
    withdrawProfileChange(part: $part) {
      problems {
        code
      }
    }
  }
`);
