import { forAnyCaller } from '../../graphql/builder.ts';
import { builder } from '../../graphql/staff-builder.ts';
import { defineContracts } from './types.ts';

defineContracts(forAnyCaller(builder));
