export { openAccountWithoutPassword } from './accounts.ts';
export { orderCode, sendCode } from './codes.ts';
export { asGuessFrom, checkPassword, hashPassword } from './passwords.ts';
export { confirmSignIn, identifyCustomer } from './tokens.ts';
