import type { CodeSender } from '../ports.ts';

/** The demo's stand-in for SMS and post. */
export function consoleCodeSender(print: (line: string) => void): CodeSender {
  return {
    smsAvailable: () => true,
    send(delivery) {
      const to = delivery.channel === 'SMS' ? delivery.mobile : delivery.recipient.name;
      print(`${delivery.channel === 'SMS' ? 'SMS' : 'Letter'} to ${to}`);
      print(`Your code: ${delivery.code}`);
      return Promise.resolve();
    },
  };
}
