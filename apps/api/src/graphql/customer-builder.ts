import type { SignedInCustomer } from '../db/actors.ts';
import { createBuilder } from './builder.ts';

export const builder = createBuilder<SignedInCustomer>();
