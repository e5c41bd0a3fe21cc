import { resolve } from 'node:path';
import { Command } from 'commander';
import { recordAudit } from '../features/audit/index.ts';
import { kindOfFolder } from '../installation/data-folder.ts';
import { noticeSeconds, rereadSeconds, rotateKeys } from '../installation/key-file.ts';
import { Mistake } from '../mistake.ts';
import type { Open } from './open-runtime.ts';
import { withDataOptions, type DataOptions } from './options.ts';

export const rotateKeysCommand = (open: Open) =>
  withDataOptions(new Command('rotate-keys'))
    .description('replace the secret that signs and encrypts; nobody is signed out')
    .option('--revoke', 'after a leak: refuse all earlier tokens, which signs every customer out')
    .action(async (options: DataOptions & { revoke?: boolean }) => {
      const folder = resolve(options.data);
      if (!kindOfFolder(folder)) throw new Mistake(`${folder} holds no installation. Give --data.`);
      await using runtime = await open(options);
      const { database, clock } = runtime.services;
      await rotateKeys(folder, clock(), options);
      await database.transaction({ role: 'operator' }, (tx) =>
        recordAudit(tx, { action: 'KEYS_ROTATED' }),
      );
      console.log(
        options.revoke
          ? `Servers refuse earlier tokens within ${rereadSeconds} seconds. Back up keys.json.`
          : `Servers use the new secret in ${noticeSeconds} seconds. Back up keys.json.`,
      );
    });
