import { registerPushToken, reply, startConversation } from '../operations.ts';

export async function fill(owner, api) {
  await registerPushToken(owner.customer);
  await reply(owner.clerk, (await startConversation(owner)).item);
  await api.jobsDone();
}

export const customer = {
  'Mutation.acknowledgePushes(ids)': {
    async id(owner, api) {
      await fill(owner, api);
      return (await owner.customer('{ me { pushes { id } } }')).me.pushes[0].id;
    },
    attempt: ({ customer }, id) =>
      customer(`mutation { acknowledgePushes(ids: ["${id}"]) { problems { code } } }`),
    ownerGets: { acknowledgePushes: { problems: [] } },
  },
};
