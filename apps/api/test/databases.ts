import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set to run the API tests on a PostgreSQL server instead of the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own on the test server, empty or copied from a template. */
export async function createTestDatabase(template = 'template0') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
