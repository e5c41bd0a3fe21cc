import type { ObjectRef, SchemaTypes } from '@pothos/core';
import type { Actor } from '../db/actors.ts';
import { forAnyCaller, type Builder, type Outcome } from './builder.ts';
import type { Page } from './pages.ts';

/** Pothos cannot relate a reference of open shape to a field, so inside it stands as `object`. */
function opaque<Types extends SchemaTypes, Shape>(ref: ObjectRef<Types, Shape>) {
  return ref as unknown as ObjectRef<Builder['$inferSchemaTypes'], object>;
}

/** `<Type>Outcome`: the result of a write under the name `field`, or its problems. */
export function outcomeType<Caller extends Actor, Types extends SchemaTypes, Shape>(
  builder: Builder<Caller>,
  field: string,
  ref: ObjectRef<Types, Shape>,
  name = `${ref.name}Outcome`,
) {
  return forAnyCaller(builder)
    .objectRef<Outcome<Shape>>(name)
    .implement({
      fields: (t) => ({
        [field]: t.field({
          type: opaque(ref),
          nullable: true,
          resolve: ({ result }) => result as object | undefined,
        }),
        problems: t.field({ type: ['Problem'], resolve: ({ problems }) => problems }),
      }),
    });
}

/** `<Type>Connection`, after the Relay convention. */
export function connectionType<Caller extends Actor, Types extends SchemaTypes, Shape>(
  builder: Builder<Caller>,
  ref: ObjectRef<Types, Shape>,
) {
  const schema = forAnyCaller(builder);
  const edge = schema.objectRef<{ node: object; cursor: string }>(`${ref.name}Edge`).implement({
    fields: (t) => ({
      node: t.expose('node', { type: opaque(ref) }),
      cursor: t.exposeString('cursor'),
    }),
  });
  return schema.objectRef<Page<Shape>>(`${ref.name}Connection`).implement({
    fields: (t) => ({
      nodes: t.field({ type: [opaque(ref)], resolve: ({ nodes }) => nodes as object[] }),
      edges: t.field({
        type: [edge],
        resolve: ({ nodes, cursorAt }) =>
          nodes.map((node, index) => ({ node: node as object, cursor: cursorAt(index) })),
      }),
      pageInfo: t.field({
        type: 'PageInfo',
        resolve: ({ nodes, hasNextPage, cursorAt }) => ({
          hasNextPage,
          endCursor: nodes.length > 0 ? cursorAt(nodes.length - 1) : null,
        }),
      }),
    }),
  });
}
