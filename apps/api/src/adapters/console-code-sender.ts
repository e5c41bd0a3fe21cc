import type { CodeSender, Destination } from '../ports.ts';

function addressed(to: Destination) {
  if (to.channel === 'SMS') return `SMS to ${to.mobile}`;
  return to.channel === 'EMAIL' ? `E-mail to ${to.email}` : `Letter to ${to.recipient.name}`;
}

/** The demo's stand-in for SMS, e-mail and post. */
export function consoleCodeSender(print: (line: string) => void): CodeSender {
  return {
    smsAvailable: () => true,
    emailAvailable: () => true,
    send(delivery) {
      print(addressed(delivery));
      print(`Your code: ${delivery.code}`);
      return Promise.resolve();
    },
    notify(notice) {
      print(addressed(notice));
      print(notice.text.en);
      return Promise.resolve();
    },
  };
}
