/** The index that a row takes when dragged by `distance`: it passes a row at that row's middle. */
export function findDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  distance: number,
): number {
  const isUpward = distance < 0;
  const heightsAhead = isUpward
    ? rowHeights.slice(0, fromIndex).reverse()
    : rowHeights.slice(fromIndex + 1);

  let remainingDistance = Math.abs(distance);
  let passedRowCount = 0;
  for (const height of heightsAhead) {
    if (remainingDistance <= height / 2) {
      break;
    }
    remainingDistance -= height;
    passedRowCount += 1;
  }
  return isUpward ? fromIndex - passedRowCount : fromIndex + passedRowCount;
}
