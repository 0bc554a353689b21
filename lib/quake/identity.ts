import type { Quake } from './quake';

/** Returns the index of the event that shares an id with `ids`, or -1. */
export function findQuakeIndex(quakes: readonly Quake[], ids: readonly string[]): number {
  return quakes.findIndex((quake) => hasCommonId(quake.ids, ids));
}

export function findQuake(quakes: readonly Quake[], ids: readonly string[]): Quake | null {
  return quakes[findQuakeIndex(quakes, ids)] ?? null;
}

export function hasCommonId(first: readonly string[], second: readonly string[]): boolean {
  return first.some((id) => second.includes(id));
}
