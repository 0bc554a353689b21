import type { Quake } from '@lib/quake/quake';

/** Reduces records whose `ids` overlap to the most recently updated one, which gains all the ids. */
export function mergeDuplicates(quakes: Quake[]): Quake[] {
  if (!hasRepeatedId(quakes)) return quakes;

  const recordsById = new Map<string, Quake[]>();
  for (const quake of quakes) {
    for (const id of quake.ids) {
      const records = recordsById.get(id);
      if (records) records.push(quake);
      else recordsById.set(id, [quake]);
    }
  }
  const merged: Quake[] = [];
  for (const quake of quakes) {
    if (recordsById.has(quake.id)) merged.push(extractMergedRecord(quake, recordsById));
  }
  return merged;
}

function hasRepeatedId(quakes: Quake[]): boolean {
  const uniqueIds = new Set<string>();
  let idCount = 0;
  for (let quakeIndex = 0; quakeIndex < quakes.length; quakeIndex++) {
    const { ids } = quakes[quakeIndex];
    for (let idIndex = 0; idIndex < ids.length; idIndex++) uniqueIds.add(ids[idIndex]);
    idCount += ids.length;
  }
  return uniqueIds.size < idCount;
}

/** Merges every record linked to `quake` through shared ids, and removes them from the map. */
function extractMergedRecord(quake: Quake, recordsById: Map<string, Quake[]>): Quake {
  let latest = quake;
  const linkedIds = new Set(quake.ids);
  // Set iteration also visits the ids added inside the loop.
  for (const id of linkedIds) {
    for (const record of recordsById.get(id) ?? []) {
      if (record.updated > latest.updated) latest = record;
      record.ids.forEach((otherId) => linkedIds.add(otherId));
    }
    recordsById.delete(id);
  }
  return { ...latest, ids: [...new Set([latest.id, ...linkedIds])] };
}
