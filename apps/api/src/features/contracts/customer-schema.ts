import { forAnyCaller } from '../../graphql/builder.ts';
import { builder } from '../../graphql/customer-builder.ts';
import { defineContracts } from './types.ts';

export const { Contract, CoverageLineType, CoverProduct } = defineContracts(forAnyCaller(builder));
