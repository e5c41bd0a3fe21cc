export const fill = ({ customer, clerk }) =>
  clerk(`{ customer(id: "${customer.customerId}") { birthDate } }`);
