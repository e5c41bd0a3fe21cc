import { defineTexts } from '../../language/define-texts';

export const useToggleTexts = defineTexts('push-toggle', {
  en: {
    label: 'Notifications',
    hint: 'On this device, when your agency has news for you.',
    denied: 'Your phone does not allow notifications from this app.',
    openSettings: 'Open settings',
  },
  de: {
    label: 'Mitteilungen',
    hint: 'Auf diesem Gerät, wenn es Neues von Ihrer Agentur gibt.',
    denied: 'Ihr Telefon erlaubt dieser App keine Mitteilungen.',
    openSettings: 'Einstellungen öffnen',
  },
});
