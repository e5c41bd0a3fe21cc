export { sendActivationCode } from './codes.ts';
export { asGuessFrom, checkPassword, hashPassword } from './passwords.ts';
export { confirmSignIn, identifyCustomer } from './tokens.ts';
