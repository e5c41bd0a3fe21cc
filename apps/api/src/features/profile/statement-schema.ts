import { statementKinds } from '@insurance/domain/profile-rules';
import { publicField } from '../../graphql/builder.ts';
import { builder } from '../../graphql/customer-builder.ts';
import { settingOf } from './statements.ts';

const Kind = builder.enumType('StatementKind', { values: statementKinds });

const Statement = builder.objectRef<{ de: string; en?: string }>('Statement').implement({
  description: 'A blank line ends a paragraph, and one that starts with "# " is a heading.',
  fields: (t) => ({ de: t.exposeString('de'), en: t.exposeString('en', { nullable: true }) }),
});

builder.queryField('statement', (t) =>
  t.field({
    type: Statement,
    nullable: true,
    description: 'Null where the insurer has configured none.',
    extensions: publicField,
    args: { kind: t.arg({ type: Kind, required: true }) },
    resolve: (_root, { kind }, { services }) => services.insurer.statements[settingOf[kind]],
  }),
);
