import { demoPassword } from '@insurance/test-support/clients';
import { expect } from '@playwright/test';

/** Wide enough for all three panes. */
export const deskViewport = { width: 1440, height: 900 };

export const queueOf = (page) => page.getByRole('region', { name: 'Queue' });
export const replyField = (page) => page.getByLabel('Reply', { exact: true });

export async function submitSignIn(page, email, password = demoPassword) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signInToOffice(page, email) {
  await page.setViewportSize(deskViewport);
  await page.goto('/office');
  await submitSignIn(page, email);
  await expect(queueOf(page)).toBeVisible();
}

export async function openItem(page, subject) {
  await queueOf(page).getByRole('link', { name: subject }).click();
  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
}

export async function sendReply(page, text) {
  const address = page.url();
  await replyField(page).fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page).not.toHaveURL(address);
  await expect(page.getByText(/^Reply sent to/)).toBeVisible();
}
