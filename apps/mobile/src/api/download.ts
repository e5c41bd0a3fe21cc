import { fetchFile, ServerFault } from './transport';

interface Link {
  url: string;
  sizeBytes: number;
}

/** Fetches a signed link and then its file. Gives null if the server no longer has it. */
export async function download<File extends Link>(freshLink: () => Promise<File | null>) {
  for (let tries = 1; ; tries++) {
    const file = await freshLink();
    if (!file) return null;
    const { status, body: content } = await fetchFile(file.url, file.sizeBytes);
    // A network's own sign-in page can answer 200 too.
    if (status === 200 && content.length === file.sizeBytes) return { ...file, content };
    // 403: the link ran out on its way.
    if (status !== 403 || tries === 2) throw new ServerFault(`The download answered ${status}`);
  }
}
