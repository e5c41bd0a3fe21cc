import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './postgres.ts';

const suffix = 'dc=portal,dc=example';
const reader = { dn: `cn=reader,${suffix}`, password: 'reader-secret' };

// It allows what careless directories allow: a name with an empty password binds as anonymous.
const configuration = `include /etc/ldap/schema/core.schema
include /etc/ldap/schema/cosine.schema
include /etc/ldap/schema/inetorgperson.schema
modulepath /usr/lib/ldap
moduleload back_mdb
TLSCertificateFile certificate.pem
TLSCertificateKeyFile key.pem
allow bind_anon_dn
security tls=1
database mdb
suffix ${suffix}
directory data
access to attrs=userPassword by anonymous auth
access to * by dn.exact=${reader.dn} read
`;

type Attributes = Record<string, string | string[]>;

const entry = (dn: string, attributes: Attributes) =>
  [
    `dn: ${dn}`,
    ...Object.entries(attributes).flatMap(([name, values]) =>
      [values].flat().map((value) => `${name}:: ${Buffer.from(value).toString('base64')}`),
    ),
  ].join('\n');

/** A throw-away OpenLDAP server on loopback, with a certificate of its own and these people. */
export async function startDirectory(people: Attributes[]) {
  const folder = mkdtempSync(join(tmpdir(), 'insurance-ldap-'));
  const env = { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) };
  const run = (command: string, input?: string) => {
    const [program = '', ...args] = command.split(' ');
    execFileSync(program, args, { cwd: folder, env, input, stdio: 'pipe' });
  };
  mkdirSync(join(folder, 'data'));
  writeFileSync(join(folder, 'slapd.conf'), configuration);
  run(
    'openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=portal ' +
      '-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem',
  );
  const person = (cn: string, attributes: Attributes) =>
    entry(`cn=${cn},${suffix}`, { objectClass: 'inetOrgPerson', cn, sn: cn, ...attributes });
  const entries = [
    entry(suffix, { objectClass: ['dcObject', 'organization'], dc: 'portal', o: 'Portal' }),
    person('reader', { userPassword: reader.password }),
    ...people.map((attributes, index) => person(`person${index}`, attributes)),
  ];
  run('slapadd -f slapd.conf', `${entries.join('\n\n')}\n`);

  const ldaps = `ldaps://127.0.0.1:${await freePort()}`;
  const ldap = `ldap://127.0.0.1:${await freePort()}`;
  const args = ['-f', 'slapd.conf', '-d', 'none', '-h', `${ldaps} ${ldap}`];
  const server = spawn('slapd', args, { cwd: folder, env });
  const closed = once(server, 'close');
  const abandon = () => server.kill('SIGKILL');
  process.once('exit', abandon);
  await new Promise<void>((resolve, reject) => {
    let log = '';
    server.stderr.setEncoding('utf8').on('data', (text: string) => {
      if ((log += text).includes('slapd starting')) resolve();
    });
    closed.then(() => reject(new Error(`slapd ended:\n${log}`)), reject);
  });

  return {
    /** The same server, for StartTLS. */
    plainUrl: ldap,
    variables: {
      PORTAL_LDAP_URL: ldaps,
      PORTAL_LDAP_BIND_DN: reader.dn,
      PORTAL_LDAP_BIND_PASSWORD: reader.password,
      PORTAL_LDAP_BASE_DN: suffix,
      PORTAL_LDAP_NUMBER_ATTRIBUTE: 'departmentNumber',
      PORTAL_LDAP_CA_FILE: join(folder, 'certificate.pem'),
    },
    /** While frozen it takes connections and answers nothing. */
    freeze: (frozen: boolean) => server.kill(frozen ? 'SIGSTOP' : 'SIGCONT'),
    async [Symbol.asyncDispose]() {
      process.off('exit', abandon);
      abandon();
      await closed;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
