import { staffRoles } from '@insurance/domain/staff-rules';
import type { Staff } from '../../db/actors.ts';
import { defineRead, type Slots } from '../../db/reads.ts';
import { outcome, publicField } from '../../graphql/builder.ts';
import { builder, forRoles } from '../../graphql/staff-builder.ts';
import { signInClerk, signOutClerk } from './sign-in.ts';

const agencyName = defineRead((db, { agencyId }: Slots<{ agencyId: string }>) =>
  db.selectFrom('agencies').select('name').where('id', '=', agencyId),
);

export const Role = builder.enumType('StaffRole', { values: staffRoles });

const Viewer = builder.objectRef<Staff>('Viewer').implement({
  fields: (t) => ({
    id: t.exposeID('staffId'),
    name: t.exposeString('name'),
    role: t.expose('staffRole', { type: Role }),
    agencyName: t.string({
      nullable: true,
      resolve: async ({ agencyId }, _args, { read }) =>
        agencyId && (await read.one(agencyName, { agencyId })).name,
    }),
  }),
});

const SignInInput = builder.inputType('SignInInput', {
  fields: (t) => ({ email: t.string({ required: true }), password: t.string({ required: true }) }),
});

builder.queryField('viewer', (t) =>
  t.field({ type: Viewer, extensions: forRoles(...staffRoles), resolve: (_root, _args, { caller }) => caller }),
);

builder.mutationFields((t) => ({
  signIn: t.field({
    type: 'Outcome',
    description: 'Sets the cookie that all other fields need.',
    extensions: publicField,
    args: { input: t.arg({ type: SignInInput, required: true }) },
    resolve: (_root, { input }, { services, http }) =>
      outcome(() => signInClerk(services, http, input)),
  }),
  signOut: t.field({
    type: 'Outcome',
    extensions: publicField,
    resolve: (_root, _args, { services, http }) => outcome(() => signOutClerk(services, http)),
  }),
}));
