import { join } from 'node:path';
import { inventedContracts, writeGdvFile } from '@insurance/test-support/gdv';
import { runProgram } from '@insurance/test-support/program';
import { expect } from '@playwright/test';
import {
  activate,
  heading,
  button,
  openTab,
  register,
  row,
  shown,
  writeToAgency,
} from './support/app.ts';
import { expectAccessible, test } from './support/fixtures.ts';
import { openItem, sendReply, signInToOffice } from './support/office.ts';

const samples = process.env.SAMPLES_DIR;

const portfolios = {
  'the public GDV sample': {
    needsSamples: true,
    fileIn: async () => join(samples, 'gdv/musterdatei_041222.txt'),
    customer: {
      name: 'Martina Kitzelpfütze',
      number: 'B4LTTT',
      birthDate: '1979-11-11',
      postcode: '52222',
    },
    contract: { number: '59999999999', premium: '€411.41' },
  },
  'an invented GDV file': {
    async fileIn(folder) {
      const path = join(folder, 'portfolio.txt');
      const [usual] = inventedContracts(1);
      const holder = {
        ...usual.holder,
        title: undefined,
        firstName: 'Käthe',
        lastName: 'Weißdorn',
        number: 'K-77',
        birthDate: '1961-02-28',
        postcode: '04109',
      };
      await writeGdvFile(path, [
        { ...usual, payment: '8', netCents: 2143, grossCents: 2550, number: 'V-7001', holder },
      ]);
      return path;
    },
    customer: {
      name: 'Käthe Weißdorn',
      number: 'k-77',
      birthDate: '1961-02-28',
      postcode: '04109',
    },
    contract: { number: 'V-7001', premium: '€306.00' },
  },
};

for (const [name, { needsSamples, fileIn, customer, contract }] of Object.entries(portfolios)) {
  test.describe(name, () => {
    test.skip(Boolean(needsSamples) && !samples, 'SAMPLES_DIR is not set');
    test.use({
      demoData: {
        async prepare(folder) {
          const imported = await runProgram(['import', await fileIn(folder), '--data', folder]);
          expect(imported.status, imported.stderr).toBe(0);
        },
      },
    });

    test('import, activate, contracts, message, agency reply', async ({ page, context, demo }) => {
      await page.goto('/');
      await register(page, customer, 'By post');
      const code = await demo.nextCode();
      expect(demo.output.stdout).toContain(`Letter to ${customer.name}`);

      // The letter takes days, so the customer comes back to a fresh app.
      await page.goto('/');
      await button(page, 'I have a code').click();
      await page.getByRole('textbox', { name: 'Customer number' }).fill(customer.number);
      await activate(page, code);
      await expect(heading(page, `Hello, ${customer.name}`)).toBeVisible();
      await expect(heading(page, 'Agentur am Musterplatz')).toBeVisible();

      await openTab(page, 'Contracts');
      await row(page, contract.number).click();
      await expect(heading(page, 'Details')).toBeVisible();
      await expect(shown(page, contract.premium)).toBeVisible();
      await expectAccessible(page, 'app-imported-contract');
      await button(page, 'Back').click();
      await writeToAgency(page, 'Frage zum Beitrag', 'Kann ich auch monatlich zahlen?');
      await button(page, 'Back').click();

      const office = await context.newPage();
      await signInToOffice(office, 'gdv@lindenhof.example');
      await openItem(office, 'Frage zum Beitrag');
      await expect(office.getByRole('main')).toContainText('Kann ich auch monatlich zahlen?');
      await expect(office.getByText(contract.number)).toBeVisible();
      await expectAccessible(office, 'office-imported-customer');
      await sendReply(office, 'Ja, gern. Ab wann?');

      // Nothing is touched: the push has to arrive by itself.
      await expect(shown(page, 'Your agency has replied.')).toBeVisible({ timeout: 45_000 });
      await expect(row(page, 'Frage zum Beitrag')).toContainText('1 unread');
      await expectAccessible(page, 'app-push');
      await button(page, 'Read').click();
      await expect(shown(page, 'Robin Muster')).toBeVisible();
      await expect(shown(page, 'Ja, gern. Ab wann?')).toBeVisible();
    });
  });
}
