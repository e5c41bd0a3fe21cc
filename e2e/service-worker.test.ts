// The real worker, on a server whose app is two files and can be replaced.
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { expect, test } from '@playwright/test';
import { untilInstalled } from './support/browser-storage.ts';

function release(version) {
  const content = {
    '/index.html': `<!doctype html><title>${version}</title>`,
    [`/_expo/later-${version}.js`]: `script ${version}`,
  };
  const files = Object.fromEntries(
    Object.entries(content).map(([path, text]) => [
      path,
      `sha256-${hash('sha256', text, 'base64')}`,
    ]),
  );
  const source = readFileSync('apps/mobile/web/service-worker.js', 'utf8');
  const build = JSON.stringify({ version, files, pages: ['^/$'] });
  return { ...content, '/service-worker.js': `const BUILD = ${build};\n${source}` };
}

const update = (page) =>
  page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    while (!['activated', 'redundant'].includes(installing.state)) {
      await new Promise((resolve) => (installing.onstatechange = resolve));
    }
    return installing.state;
  });

test('an update arrives whole or not at all, and an open window keeps its scripts', async ({
  page,
  context,
}) => {
  let served = release('one');
  const server = createServer(({ url }, response) => {
    const text = served[url === '/' ? '/index.html' : url];
    const type = url.endsWith('.js') ? 'text/javascript' : 'text/html';
    response.writeHead(text ? 200 : 404, { 'content-type': type }).end(text);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  const script = (version) =>
    page.evaluate(async (path) => (await fetch(path)).text(), `/_expo/later-${version}.js`);

  await page.goto(url);
  await page.evaluate(() => navigator.serviceWorker.register('/service-worker.js'));
  await untilInstalled(page);

  served = { ...release('two'), '/index.html': release('three')['/index.html'] };
  expect(await update(page)).toBe('redundant');
  await page.reload();
  await expect(page).toHaveTitle('one');

  served = release('three');
  expect(await update(page)).toBe('activated');
  const second = await context.newPage();
  await second.goto(url);
  await expect(second).toHaveTitle('three');
  await second.evaluate(() => fetch('/_expo/later-three.js'));
  expect(await script('one')).toBe('script one');

  await second.close();
  server.close().closeAllConnections();
  await page.reload();
  await expect(page).toHaveTitle('three');
  expect(await script('three')).toBe('script three');
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['app-three']);
});
