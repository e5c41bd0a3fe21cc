import { expect, test, vi } from 'vitest';
import { useApi } from '../../../test/harness.ts';

const api = useApi();
const contractsOf = async (login, fields) =>
  (await (await api.customer(login))(`{ me { contracts { ${fields} } } }`)).me.contracts;

test('active contracts come first, with their premium and cover', async () => {
  const contracts = await contractsOf(
    '10000001',
    'kind status annualPremiumCents interval coverage { name limitCents deductibleCents }',
  );
  expect(contracts.map(({ kind, status }) => `${status} ${kind}`)).toEqual([
    ...['MOTOR', 'HOME', 'HEALTH', 'LEGAL', 'LIABILITY'].map((kind) => `ACTIVE ${kind}`),
    'ENDED ACCIDENT',
  ]);
  expect(contracts[0]).toMatchObject({ annualPremiumCents: 742_80, interval: 'QUARTERLY' });
  expect(contracts[0].coverage.slice(0, 2)).toEqual([
    { name: 'Kfz-Haftpflicht', limitCents: 100_000_000_00, deductibleCents: null },
    { name: 'Vollkasko', limitCents: null, deductibleCents: 300_00 },
  ]);
});

test('a contract that has run out since the last import sorts behind the active ones', async () => {
  await api.sql(`update contracts set end_date = '2020-01-31' where number = 'KF-4100231'`);
  const contracts = await contractsOf('10000001', 'status');
  expect(contracts.map(({ status }) => status)).toEqual([
    ...Array(4).fill('ACTIVE'),
    ...Array(2).fill('ENDED'),
  ]);
});

test.each([
  ['2040-03-31', '2040-03-31T01:08:00+02:00', 'ACTIVE'],
  ['2040-03-31', '2040-03-31T23:59:00+02:00', 'ACTIVE'],
  ['2040-03-31', '2040-04-01T00:00:00+02:00', 'ENDED'],
  ['2040-12-31', '2040-12-31T23:59:00+01:00', 'ACTIVE'],
  ['2040-12-31', '2041-01-01T00:00:00+01:00', 'ENDED'],
])('cover until %s is, at %s in Berlin, %s', async (endDate, now, status) => {
  await api.sql(`update contracts set end_date = $1 where number = 'HR-2201190'`, [endDate]);
  vi.setSystemTime(new Date(now));
  expect(await contractsOf('10000002', 'endDate status')).toEqual([{ endDate, status }]);
});
