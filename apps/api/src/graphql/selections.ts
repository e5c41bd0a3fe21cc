import {
  isExecutableDefinitionNode,
  Kind,
  type DocumentNode,
  type SelectionSetNode,
} from 'graphql';

/**
 * The size of a document once its fragments are written out. Validating and compiling take time in
 * proportion to it, and a few short fragments that each spread the next twice make it vast. The
 * cost limit does not see this inside introspection.
 */
export function countSelections({ definitions }: DocumentNode) {
  const fragments = definitions.filter((each) => each.kind === Kind.FRAGMENT_DEFINITION);
  const byName = new Map(fragments.map(({ name, selectionSet }) => [name.value, selectionSet]));
  const counted = new Map<SelectionSetNode, number>();

  function count(set: SelectionSetNode | undefined): number {
    if (!set) return 0;
    const known = counted.get(set);
    if (known !== undefined) return known;
    counted.set(set, 0);
    let total = set.selections.length;
    for (const each of set.selections) {
      total += count(
        each.kind === Kind.FRAGMENT_SPREAD ? byName.get(each.name.value) : each.selectionSet,
      );
    }
    counted.set(set, total);
    return total;
  }

  const sizes = definitions
    .filter(isExecutableDefinitionNode)
    .map((each) => count(each.selectionSet));
  return Math.max(0, ...sizes);
}
