/** Maps randomFraction in [0, 1) to an integer in [minimum, maximum]. */
export function selectInteger({ minimum, maximum }, randomFraction) {
  return minimum + Math.floor(randomFraction * (maximum - minimum + 1));
}

export function selectItem(items, randomFraction) {
  return items[Math.floor(randomFraction * items.length)];
}
