import { getNamedType, isInputObjectType, isLeafType, isObjectType } from 'graphql';

function idPaths(inputs, enclosing = []) {
  return inputs.flatMap(({ name, type }) => {
    const named = getNamedType(type);
    if (!isInputObjectType(named))
      return named.name === 'ID' || /(^id|Id)s?$/.test(name) ? [name] : [];
    if (enclosing.includes(named)) return [];
    const inner = idPaths(Object.values(named.getFields()), [...enclosing, named]);
    return inner.map((path) => `${name}.${path}`);
  });
}

/** Each place where a schema takes an id, such as `Mutation.sendMessage(input.threadId)`. */
export const idInputs = (schema) =>
  Object.values(schema.getTypeMap())
    .filter(isObjectType)
    .flatMap((type) =>
      Object.values(type.getFields()).flatMap(({ name, args }) =>
        idPaths(args).map((path) => `${type.name}.${name}(${path})`),
      ),
    )
    .sort();

/** A valid operation for each root field. Its variables have no values, so it changes nothing. */
export const rootOperations = (schema) =>
  ['query', 'mutation'].flatMap((kind) =>
    Object.values(schema.getRootType(kind).getFields()).map(({ name, args, type }) => {
      const list = (write) => (args.length > 0 ? `(${args.map(write).join(', ')})` : '');
      const declared = list((arg) => `$${arg.name}: ${arg.type}`);
      const passed = list((arg) => `${arg.name}: $${arg.name}`);
      const selection = isLeafType(getNamedType(type)) ? '' : '{ __typename }';
      return { field: name, query: `${kind} ${declared} { ${name}${passed} ${selection} }` };
    }),
  );
