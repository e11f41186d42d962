/** Whether one insertion, deletion, substitution or adjacent transposition makes the two equal. */
export function isOneEditApart(left: string, right: string): boolean {
  if (left === right || Math.abs(left.length - right.length) > 1) {
    return false;
  }
  let index = 0;
  while (left[index] === right[index]) {
    index += 1;
  }
  const hasEqualRemainder = (leftOffset: number, rightOffset: number) =>
    left.slice(index + leftOffset) === right.slice(index + rightOffset);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    hasEqualRemainder(1, 1) ||
    hasEqualRemainder(1, 0) ||
    hasEqualRemainder(0, 1) ||
    (isTransposed && hasEqualRemainder(2, 2))
  );
}
