import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Mistake } from '../mistake.ts';
import type { OpenRuntime } from './open-runtime.ts';
import type { ListenOptions } from './options.ts';

const graceMilliseconds = 5000;

/** Serves until the process is told to stop, and then finishes the requests under way. */
export async function listen(
  runtime: OpenRuntime,
  { host, port }: ListenOptions,
  announce: (url: string) => void,
) {
  const { createApp } = await import('../app.ts');
  await using app = await createApp(runtime.services, {
    trustedProxies: runtime.environment.TRUSTED_PROXIES,
  });
  await app.listen({ host, port }).catch((error: unknown) => {
    const { code, message } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'it is in use. Give another --port.' : message;
    throw new Mistake(`Cannot listen on ${host}:${port}: ${cause}`);
  });
  await runtime.workOnJobs();

  // The handlers stay, because a terminal's Ctrl-C arrives a second time through the launcher.
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopping.abort());

  const name = host.includes(':') ? `[${host}]` : host;
  announce(`http://${name}:${(app.server.address() as AddressInfo).port}`);
  await once(stopping.signal, 'abort');
  // Browsers open spare connections that never send a request, and closing would wait for those.
  setTimeout(() => app.server.closeAllConnections(), graceMilliseconds).unref();
}
