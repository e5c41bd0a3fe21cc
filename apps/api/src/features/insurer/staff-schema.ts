import { forAnyCaller } from '../../graphql/builder.ts';
import { builder } from '../../graphql/staff-builder.ts';
import { defineInsurer } from './types.ts';

defineInsurer(forAnyCaller(builder));
