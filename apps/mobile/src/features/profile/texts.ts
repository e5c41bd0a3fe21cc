import { defineTexts } from '../../language/define-texts';

export const useProfileTexts = defineTexts('profile', {
  en: {
    profile: 'Profile',
    customerNumber: 'Customer number',
    birthDate: 'Date of birth',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
    notOnFile: 'Not on file',
    language: 'Language',
    signOut: 'Sign out',
  },
  de: {
    profile: 'Profil',
    customerNumber: 'Kundennummer',
    birthDate: 'Geburtsdatum',
    address: 'Anschrift',
    phone: 'Telefon',
    email: 'E-Mail',
    notOnFile: 'Nicht hinterlegt',
    language: 'Sprache',
    signOut: 'Abmelden',
  },
});
