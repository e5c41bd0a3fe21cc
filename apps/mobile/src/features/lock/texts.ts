import { lockRules } from '@insurance/domain/access-rules';
import { defineTexts } from '../../language/define-texts';

const minutes = lockRules.afterBackgroundSeconds / 60;

export const useLockTexts = defineTexts('lock', {
  en: {
    locked: 'The app is locked',
    lockedBody: 'Unlock it with your fingerprint or face.',
    prompt: 'Unlock the app',
    scan: 'Unlock',
    usePassword: 'Use password',
    notRecognised: 'That did not work. Try again, or use your password.',
    changed:
      'The fingerprints or faces on this device have changed, so the biometric lock has been turned off. Please enter your password.',
    unlockWithPassword: 'Unlock with password',
    password: 'Password',
    offline: 'You are offline. Your password still opens what is saved on this device.',
    forgot: 'Forgotten your password?',
    forgotBody: 'You can set a new one at sign-in. Your drafts will wait for you.',
    signInAgain: 'Go to sign-in',
    toggle: 'Biometric lock',
    toggleHint: `Fingerprint or face, at the start and after ${minutes} minutes away.`,
    enableBody:
      'Enter your password once. It remains your way in if a scan fails, even without a network.',
    everyone: 'Everyone whose fingerprint or face is stored on this device can unlock the app.',
    enable: 'Turn on',
  },
  de: {
    locked: 'Die App ist gesperrt',
    lockedBody: 'Entsperren Sie sie mit Fingerabdruck oder Gesicht.',
    prompt: 'App entsperren',
    scan: 'Entsperren',
    usePassword: 'Passwort verwenden',
    notRecognised: 'Das hat nicht geklappt. Versuchen Sie es erneut oder mit Ihrem Passwort.',
    changed:
      'Die Fingerabdrücke oder Gesichter auf diesem Gerät haben sich geändert. Die biometrische Sperre wurde deshalb ausgeschaltet. Bitte geben Sie Ihr Passwort ein.',
    unlockWithPassword: 'Mit Passwort entsperren',
    password: 'Passwort',
    offline:
      'Sie sind offline. Ihr Passwort öffnet trotzdem, was auf diesem Gerät gespeichert ist.',
    forgot: 'Passwort vergessen?',
    forgotBody: 'Bei der Anmeldung können Sie ein neues festlegen. Ihre Entwürfe bleiben erhalten.',
    signInAgain: 'Zur Anmeldung',
    toggle: 'Biometrische Sperre',
    toggleHint: `Fingerabdruck oder Gesicht, beim Start und nach ${minutes} Minuten Pause.`,
    enableBody:
      'Geben Sie einmal Ihr Passwort ein. Es bleibt Ihr Zugang, wenn die Erkennung nicht klappt, auch ohne Netz.',
    everyone:
      'Alle, deren Fingerabdruck oder Gesicht auf diesem Gerät gespeichert ist, können die App entsperren.',
    enable: 'Einschalten',
  },
});
