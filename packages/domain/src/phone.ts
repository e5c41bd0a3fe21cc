import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

export const isMobileNumber = (e164: string) =>
  ['MOBILE', 'FIXED_LINE_OR_MOBILE'].includes(parsePhoneNumberFromString(e164)?.getType() ?? '');
