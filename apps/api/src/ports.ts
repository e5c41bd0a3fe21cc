import type { Readable } from 'node:stream';
import type { PushPayload, PushPlatform } from '@insurance/domain/push';

export type Clock = () => Date;

export interface PostalAddress {
  name: string;
  street: string | null;
  postcode: string | null;
  city: string | null;
  country: string;
}

export type CodeDelivery = { id: string; code: string; expiresAt: Date } & (
  | { channel: 'SMS'; mobile: string }
  | { channel: 'POST'; recipient: PostalAddress; customerNumber: string }
);

export interface CodeSender {
  smsAvailable(): boolean;
  /** May be called again for the same `id`, with a code that replaces the first. */
  send(delivery: CodeDelivery): Promise<void>;
}

export interface PushDevice {
  customerId: string;
  signInId: string;
  platform: PushPlatform;
  token: string;
}

export interface PushSender {
  send(device: PushDevice, payload: PushPayload): Promise<void>;
}

export interface FileStore {
  /** Resolves once the file would survive a crash. */
  put(key: string, content: Readable | Uint8Array): Promise<void>;
  get(key: string): Promise<Readable>;
}
