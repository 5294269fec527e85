/** Sorts `items` as in `previousIds`. Items that are new go last, where they move nothing. */
export function keepPreviousOrder<Item extends { id: string }>(
  items: readonly Item[],
  previousIds: readonly string[],
): Item[] {
  const previousIndexes = new Map(previousIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Item) => previousIndexes.get(id) ?? previousIds.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}
