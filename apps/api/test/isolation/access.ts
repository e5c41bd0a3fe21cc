/** An activated customer has no code left, so one is put there. */
export const fill = ({ customer }, api) =>
  api.sql(
    `insert into activation_codes (customer_id, channel, expires_at) values ($1, 'POST', now())`,
    [customer.customerId],
  );
