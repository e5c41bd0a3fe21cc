import { expect } from '@playwright/test';
import {
  button,
  heading,
  notYetActivated,
  openTab,
  register,
  row,
  shown,
  signIn,
} from './support/app.ts';
import { expectAccessible, test } from './support/fixtures.ts';

async function expectNothingClipped(page, name) {
  const overflowing = await page.evaluate(() =>
    [...document.querySelectorAll('input, button, [dir=auto]')]
      .filter((element) => element.checkVisibility())
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.textContent),
  );
  expect.soft(overflowing, `what runs off ${name}`).toEqual([]);
}

const looks = {
  light: {},
  dark: { colorScheme: 'dark' },
  large: { viewport: { width: 320, height: 640 } },
};

for (const [look, options] of Object.entries(looks)) {
  test.describe(look, () => {
    test.use(options);

    test('every screen is accessible and fits', async ({ page }) => {
      if (look === 'large') {
        const browser = await page.context().newCDPSession(page);
        await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      }
      async function inspect(name, ready) {
        await expect(ready).toBeVisible();
        await expectAccessible(page, `app-${name}-${look}`);
        await expectNothingClipped(page, name);
      }
      const back = () => button(page, 'Back').click();

      await page.goto('/');
      await inspect('welcome', row(page, 'Anna Lindner'));
      await button(page, 'Sign in').click();
      await inspect('sign-in', heading(page, 'Sign in'));
      await back();
      await button(page, 'Register').click();
      await button(page, 'Send code').click();
      await inspect('register', page.getByRole('alert').first());
      await back();
      await register(page, notYetActivated, 'By SMS');
      await inspect('activate', heading(page, 'Activate'));

      await signIn(page);
      await inspect('home', heading(page, 'Agentur Sommerfeld'));
      await openTab(page, 'Contracts');
      await inspect('contracts', row(page, 'KF-4100231'));
      await row(page, 'KF-4100231').click();
      await inspect('contract', row(page, 'Versicherungsschein'));
      await button(page, 'Ask your agency').click();
      await inspect('new-message', heading(page, 'New message'));
      await back();
      await back();
      await openTab(page, 'Inbox');
      await inspect('inbox', row(page, 'Albanien'));
      await row(page, 'Albanien').click();
      await inspect('thread', shown(page, 'Katrin Sommerfeld'));
      await back();
      await openTab(page, 'Claims');
      await inspect('claims', heading(page, 'Claims'));
      await openTab(page, 'Profile');
      await inspect('profile', heading(page, 'Anna Lindner'));
    });
  });
}
