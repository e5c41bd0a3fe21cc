import type { Database } from '../db/database.ts';
import type { PushSender } from '../ports.ts';

/** The demo's stand-in for APNs and FCM: the device picks the payload up at its next sync. */
export function storedPushSender(database: Database): PushSender {
  return {
    async send({ customerId, signInId }, payload) {
      await database.transaction({ role: 'jobs' }, ({ db, now }) =>
        db
          .insertInto('stored_pushes')
          .values({
            customer_id: customerId,
            sign_in_id: signInId,
            payload: JSON.stringify(payload),
            created_at: now,
          })
          .execute(),
      );
    },
  };
}
