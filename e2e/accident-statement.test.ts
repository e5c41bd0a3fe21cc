import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { button, field, heading, row, shown, signIn } from './support/app.ts';
import { untilInstalled } from './support/browser-storage.ts';
import { expectAccessible, test } from './support/fixtures.ts';
import { queueOf, signInToOffice } from './support/office.ts';

const next = (page) => button(page, 'Next').click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).check();
const tick = (page, name) => page.getByRole('checkbox', { name }).check();

/** Draws through points that are given as shares of the pad's size. */
async function draw(page, points) {
  const pad = page.getByTestId('pad');
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await pad.boundingBox();
  for (const [index, [across, down]] of points.entries()) {
    await page.mouse.move(x + across * width, y + down * height, { steps: 4 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

test('two drivers sign the statement offline, and the clerk opens its PDF', async ({
  page,
  context,
}) => {
  await signIn(page, '10000001', { ownDevice: true });
  await untilInstalled(page);
  await context.setOffline(true);
  await row(page, /Accident/).click();
  await row(page, 'Fill in the accident statement').click();
  await expectAccessible(page, 'app-statement-start');
  await button(page, 'Start').click();

  await choose(page, 'No');
  await field(page, 'Place').fill('Aachener Straße 12, Köln');
  await expectAccessible(page, 'app-statement-scene');
  await next(page);
  await expect(field(page, 'Number plate')).toHaveValue('K-AL 1486');
  await expect(field(page, 'Policy or Green Card number (optional)')).toHaveValue('KF-4100231');
  await next(page);
  await choose(page, 'Rear left');
  await tick(page, '1. Was parked');
  await field(page, 'Visible damage (optional)').fill('Stoßfänger eingedrückt');
  await expectAccessible(page, 'app-statement-account');
  await next(page);

  await test.step('a reload halfway loses nothing', async () => {
    await field(page, 'Policyholder').fill('Łukasz Dvořák-Şahin');
    await next(page);
    await expect(field(page, 'Number plate')).toBeFocused();
    await expectAccessible(page, 'app-statement-party');
    await page.reload();
    await expect(field(page, 'Policyholder')).toHaveValue('Łukasz Dvořák-Şahin');
  });
  await field(page, 'Number plate').fill('WA 12345');
  await next(page);
  await choose(page, 'Front right');
  await tick(page, '8. Struck the rear');
  await next(page);

  await choose(page, 'Crossing');
  await choose(page, 'Move B');
  await draw(page, [
    [0.5, 0.9],
    [0.52, 0.56],
  ]);
  await button(page, 'Turn B').click();
  await choose(page, 'Draw');
  await draw(page, [
    [0.55, 0.98],
    [0.55, 0.8],
    [0.48, 0.68],
  ]);
  await expectAccessible(page, 'app-statement-sketch');
  await next(page);

  await page.getByRole('group', { name: 'When and where' }).getByRole('button').click();
  await field(page, 'Witnesses (optional)').fill('Олена Коваль, 0171 3920099');
  await button(page, 'Back to the review').click();
  await button(page, 'Sign as driver A').click();
  await expect(page.getByRole('alert')).toHaveText('Please sign first.');
  await draw(page, [
    [0.1, 0.8],
    [0.2, 0.2],
    [0.3, 0.8],
    [0.4, 0.5],
    [0.5, 0.7],
    [0.8, 0.4],
  ]);
  await expectAccessible(page, 'app-statement-sign');
  await button(page, 'Sign as driver A').click();
  await expect(shown(page, 'Anna Lindner has signed')).toBeVisible();
  await expect(button(page, 'Change')).toHaveCount(0);
  await button(page, 'Sign by typing my name').click();
  await field(page, 'Your full name').fill('Łukasz Dvořák-Şahin');
  await button(page, 'Sign as driver B').click();

  const download = page.waitForEvent('download');
  await button(page, 'Share the PDF').click();
  await expectAccessible(page, 'app-statement-signed');
  const path = await (await download).path();
  if (process.env.SCREENSHOTS) await (await download).saveAs('screenshots/accident-statement.pdf');
  const text = execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' });
  for (const answer of [
    'Łukasz Dvořák-Şahin',
    'Олена Коваль',
    'KF-4100231',
    'Stoßfänger eingedrückt',
    '8. Struck the rear',
    'Rear left',
  ]) {
    expect(text).toContain(answer);
  }

  await button(page, 'Report the claim with it').click();
  await expect(field(page, 'Place')).toHaveValue('Aachener Straße 12, Köln');
  for (const step of [2, 3, 4]) {
    await expect(shown(page, `Step ${step} of 5`)).toBeVisible();
    await next(page);
  }
  await button(page, 'Send').click();
  await expect(shown(page, /^Not sent yet/)).toBeVisible();
  await context.setOffline(false);
  await expect(heading(page, 'Claim submitted')).toBeVisible({ timeout: 30_000 });

  const office = await context.newPage();
  await signInToOffice(office, 'koeln@lindenhof.example');
  await queueOf(office).getByRole('link', { name: 'K-AL 1486)' }).click();
  await office.getByRole('button', { name: 'Accident statement' }).first().click();
  await expect(office.getByRole('dialog')).toContainText('Łukasz Dvořák-Şahin');
});
