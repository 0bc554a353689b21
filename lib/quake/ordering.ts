import type { Quake } from './quake';

// The exported comparators are total orders, so no result depends on the order of the input.

export function compareNewestFirst(first: Quake, second: Quake): number {
  return second.time - first.time || compareIds(first, second);
}

function compareIds(first: Quake, second: Quake): number {
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

export function compareStrongestFirst(first: Quake, second: Quake): number {
  // Inlines compareNewestFirst: ties are the common case in clustering's sort.
  if (first.mag === second.mag) return second.time - first.time || compareIds(first, second);
  return (second.mag ?? -Infinity) < (first.mag ?? -Infinity) ? -1 : 1;
}

export function findStrongest(quakes: readonly Quake[]): Quake | null {
  if (quakes.length === 0) return null;
  return quakes.reduce((strongest, quake) =>
    compareStrongestFirst(quake, strongest) < 0 ? quake : strongest,
  );
}
