export const NO_SEED = -1;

type GridEntry = { x: number; y: number; seedIndex: number };

/**
 * A spatial hash of discs of one `radius`, in world units. A disc is listed in every cell that it
 * touches, so a lookup, which is the frequent operation, reads a single cell.
 */
export function createSeedGrid(radius: number) {
  const { floor } = Math;
  const cellsPerUnit = 1 / (2 * radius);
  const rowStride = Math.ceil(cellsPerUnit) + 4;
  const radiusSquared = radius * radius;
  const cells = new Map<number, GridEntry[]>();

  function addEntry(entry: GridEntry) {
    // A cell is one diameter wide, so a disc touches a block of 2 × 2 cells.
    const firstKey =
      floor((entry.y - radius) * cellsPerUnit) * rowStride +
      floor((entry.x - radius) * cellsPerUnit);
    addToCell(firstKey, entry);
    addToCell(firstKey + 1, entry);
    addToCell(firstKey + rowStride, entry);
    addToCell(firstKey + rowStride + 1, entry);
  }

  function addToCell(key: number, entry: GridEntry) {
    const entries = cells.get(key);
    if (entries) entries.push(entry);
    else cells.set(key, [entry]);
  }

  function addSeed(x: number, y: number, seedIndex: number) {
    addEntry({ x, y, seedIndex });
    // A disc that reaches across 180° is repeated on the other side.
    if (x <= radius) addEntry({ x: x + 1, y, seedIndex });
    if (x >= 1 - radius) addEntry({ x: x - 1, y, seedIndex });
  }

  /** Returns the earliest added seed within `radius` of the point, or `NO_SEED`. */
  function findSeed(x: number, y: number): number {
    const entries = cells.get(floor(y * cellsPerUnit) * rowStride + floor(x * cellsPerUnit));
    if (entries === undefined) return NO_SEED;
    for (let index = 0; index < entries.length; index++) {
      const entry = entries[index];
      const deltaX = entry.x - x;
      const deltaY = entry.y - y;
      if (deltaX * deltaX + deltaY * deltaY <= radiusSquared) return entry.seedIndex;
    }
    return NO_SEED;
  }

  return { addSeed, findSeed };
}
