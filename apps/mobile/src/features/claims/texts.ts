import { defineTexts } from '../../language/define-texts';

export const useClaimTexts = defineTexts('claims', {
  en: {
    claims: 'Claims',
    title: 'Has something happened?',
    body: 'Tell your agency what happened, when and where. It will take care of your claim.',
    write: 'Write to your agency',
  },
  de: {
    claims: 'Schäden',
    title: 'Ist etwas passiert?',
    body: 'Schreiben Sie Ihrer Agentur, was wann und wo geschehen ist. Sie kümmert sich um Ihren Schaden.',
    write: 'Agentur schreiben',
  },
});
