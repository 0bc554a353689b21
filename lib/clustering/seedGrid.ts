import { GRID_BITS, GRID_SIZE, type ProjectedQuakes } from './projectQuakes';

const TILE_BITS = 8;
// Positions are reduced to sixteenths of a pixel, so that squared distances stay small integers.
const SUBPIXEL_BITS = 4;
// A cell is 128 px wide, which is about one cluster diameter.
const CELL_BITS = 7 + SUBPIXEL_BITS;

/** A node of the linked list of one cell. */
type GridEntry = { x: number; y: number; seedIndex: number; next: GridEntry | undefined };

export type SeedAssignment = { seedByEvent: Int32Array; countBySeed: Int32Array };

type SeedGrid = ReturnType<typeof createSeedGrid>;

/**
 * A spatial hash of the discs of `radiusPx` around seeds, at one zoom level. A disc is listed in
 * every cell that it touches, so a lookup, which is the frequent operation, reads a single cell.
 */
export function createSeedGrid({ xs, ys }: ProjectedQuakes, level: number, radiusPx: number) {
  const shift = GRID_BITS - TILE_BITS - SUBPIXEL_BITS - level;
  const worldSize = GRID_SIZE >> shift;
  const radius = radiusPx << SUBPIXEL_BITS;
  // The spare columns hold the discs that extend past either edge of the world.
  const rowStride = (worldSize >> CELL_BITS) + 2;
  return { xs, ys, shift, worldSize, radius, rowStride, cells: new Map<number, GridEntry>() };
}

export function addSeed(grid: SeedGrid, seedIndex: number) {
  const { xs, ys, shift, worldSize, radius } = grid;
  const x = xs[seedIndex] >> shift;
  const y = ys[seedIndex] >> shift;
  addEntry(grid, x, y, seedIndex);
  // A disc that reaches across 180° is repeated on the other side.
  if (x <= radius) addEntry(grid, x + worldSize, y, seedIndex);
  if (x >= worldSize - radius) addEntry(grid, x - worldSize, y, seedIndex);
}

function addEntry({ radius, rowStride, cells }: SeedGrid, x: number, y: number, seedIndex: number) {
  const firstColumn = (x - radius) >> CELL_BITS;
  const lastColumn = (x + radius) >> CELL_BITS;
  const lastRow = (y + radius) >> CELL_BITS;
  for (let row = (y - radius) >> CELL_BITS; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const entry = { x, y, seedIndex, next: undefined };
      const key = row * rowStride + column;
      let tail = cells.get(key);
      while (tail?.next) tail = tail.next;
      if (tail) tail.next = entry;
      else cells.set(key, entry);
    }
  }
}

/**
 * Assigns the earliest added seed within the radius of each event, and calls
 * `onUncovered` for each event that has none. The loops are indexed and make no other call,
 * because iterators and calls dominate the time of an interpreter.
 */
export function assignSeeds(
  { xs, ys, shift, radius, rowStride, cells }: SeedGrid,
  eventIndexes: number[],
  { seedByEvent, countBySeed }: SeedAssignment,
  onUncovered: (eventIndex: number) => void,
) {
  const radiusSquared = radius * radius;
  for (let index = 0; index < eventIndexes.length; index++) {
    const eventIndex = eventIndexes[index];
    const x = xs[eventIndex] >> shift;
    const y = ys[eventIndex] >> shift;
    let entry = cells.get((y >> CELL_BITS) * rowStride + (x >> CELL_BITS));
    for (; entry !== undefined; entry = entry.next) {
      const deltaX = entry.x - x;
      const deltaY = entry.y - y;
      if (deltaX * deltaX + deltaY * deltaY <= radiusSquared) break;
    }
    if (entry === undefined) {
      onUncovered(eventIndex);
    } else {
      seedByEvent[eventIndex] = entry.seedIndex;
      countBySeed[entry.seedIndex]++;
    }
  }
}
