/** An activated customer has no code left, so one is put there. */
export const fill = ({ customer }, api) =>
  api.sql(
    `insert into codes (customer_id, purpose, channel, expires_at) values ($1, 'RESET', 'POST', now())`,
    [customer.customerId],
  );
