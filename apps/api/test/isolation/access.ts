/** An activated customer has no code left, so one is put there. */
export const fill = ({ customer }, api) =>
  api.sql(
    `insert into codes (customer_id, purpose, channel, expires_at) values ($1, 'RESET', 'POST', now())`,
    [customer.customerId],
  );

export const customer = {
  'Mutation.signOutDevice(id)': {
    async id(_owner, api) {
      const { devices } = (await (await api.customer())('{ me { devices { id isThisOne } } }')).me;
      return devices.find(({ isThisOne }) => isThisOne).id;
    },
    attempt: ({ customer }, id) =>
      customer(`mutation { signOutDevice(id: "${id}") { problems { code } } }`),
    ownerGets: { signOutDevice: { problems: [] } },
  },
};
