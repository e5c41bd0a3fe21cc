import { apiUrl } from '../device/api-url';
import { asBytes, ServerFault, Unreachable } from './transport';

interface Link {
  url: string;
  sizeBytes: number;
}

/** Enough for one bar of signal. */
const slowestBytesPerSecond = 10_000;

/** Unlike a request, a file has time by its size, and failing does not mark the app offline. */
async function follow({ url, sizeBytes }: Link) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), (20 + sizeBytes / slowestBytesPerSecond) * 1000);
  try {
    const response = await fetch(apiUrl() + url, { signal: deadline.signal });
    return { status: response.status, content: await asBytes(response) };
  } catch (cause) {
    throw new Unreachable('The download broke off', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Fetches a signed link and then its file. Gives null if the server no longer has it. */
export async function download<File extends Link>(freshLink: () => Promise<File | null>) {
  for (let tries = 1; ; tries++) {
    const file = await freshLink();
    if (!file) return null;
    const { status, content } = await follow(file);
    // A network's own sign-in page can answer 200 too.
    if (status === 200 && content.length === file.sizeBytes) return { ...file, content };
    // 403: the link ran out on its way.
    if (status !== 403 || tries === 2) throw new ServerFault(`The download answered ${status}`);
  }
}
