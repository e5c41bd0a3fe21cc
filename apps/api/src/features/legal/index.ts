export { requestLegalAdvice } from './request-advice.ts';
