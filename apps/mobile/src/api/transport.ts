import { create } from 'zustand';
import { apiUrl } from '../device/api-url';

/** No answer came: there is no network, or the server cannot be reached in time. */
export class Unreachable extends Error {}

/** The server answered, but not with what was asked for. */
export class ServerFault extends Error {}

/** What the last request or the device's network says. */
export const useConnection = create(() => ({ online: true }));
export const setOnline = (online: boolean) => useConnection.setState({ online });
export const useOnline = () => useConnection(({ online }) => online);

const deadlineSeconds = 20;

/**
 * All traffic to the API goes through here, on React Native's own networking. The deadline also
 * covers reading the body; Android's client has none of its own.
 */
export async function send<Body>(
  path: string,
  init: RequestInit,
  read: (response: Response) => Promise<Body>,
): Promise<{ status: number; body: Body }> {
  const url = apiUrl() + path;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), deadlineSeconds * 1000);
  try {
    const response = await fetch(url, { ...init, signal: deadline.signal });
    const body = await read(response);
    setOnline(true);
    return { status: response.status, body };
  } catch (cause) {
    setOnline(false);
    throw new Unreachable('The API cannot be reached', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export const asText = (response: Response) => response.text();
export const asBytes = async (response: Response) => new Uint8Array(await response.arrayBuffer());
