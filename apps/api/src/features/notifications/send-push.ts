import type { PushPayload } from '@insurance/domain/push';
import type { Job } from '../../db/jobs.ts';
import type { Services } from '../../services.ts';

/** A push that fails is not repeated: the app's next sync brings the news anyway. */
export const sendPush: Job<Services, { customerId: string; payload: PushPayload }> = {
  name: 'send-push',
  retries: 0,
  async run({ database, pushSender, log }, { customerId, payload }) {
    if (!pushSender) return;
    const devices = await database.transaction({ role: 'jobs' }, ({ db, now }) =>
      db
        .selectFrom('push_devices as device')
        .innerJoin('sign_ins', (join) =>
          join
            .onRef('sign_ins.customer_id', '=', 'device.customer_id')
            .onRef('sign_ins.id', '=', 'device.sign_in_id'),
        )
        .select(['device.customer_id as customerId', 'sign_in_id as signInId', 'platform', 'token'])
        .where('device.customer_id', '=', customerId)
        .where('expires_at', '>', now)
        .execute(),
    );
    await Promise.all(
      devices.map((device) =>
        pushSender.send(device, payload).catch((err: unknown) => log.warn({ err }, 'push failed')),
      ),
    );
  },
};
