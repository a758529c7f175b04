/** One list with each group spread evenly through it, in its own order. */
export function interleave<T>(groups: readonly (readonly T[])[]): T[] {
  return groups
    .flatMap((group) =>
      group.map((item, index) => ({ item, at: (index + 0.5) / group.length }))
    )
    .sort((a, b) => a.at - b.at)
    .map(({ item }) => item);
}
