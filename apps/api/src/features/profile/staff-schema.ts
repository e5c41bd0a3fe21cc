import { forAnyCaller } from '../../graphql/builder.ts';
import { builder } from '../../graphql/staff-builder.ts';
import { defineProfile } from './types.ts';

defineProfile(forAnyCaller(builder));
