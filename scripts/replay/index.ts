import { readdirSync } from 'node:fs';
import path from 'node:path';

import { InvalidArgumentError, program } from 'commander';

import type { MinimumMagnitude } from '@lib/quake/magnitude';
import { type Axis, parseCoordinate } from '@lib/watch/parseCoordinate';

import type { Capture } from '../../test/fakes/features';
import { readCapture, resolveArgumentPath } from '../readCapture';
import { replaySnapshots } from './replaySnapshots';

function parseCoordinateOption(text: string, axis: Axis): number {
  const result = parseCoordinate(text, axis);
  if (!result.ok) throw new InvalidArgumentError(result.message);
  return result.value;
}

function parseNumberOption(text: string, min: number): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (!(value >= min)) throw new InvalidArgumentError(`Expected a number of at least ${min}.`);
  return value;
}

/** An unreadable snapshot is skipped, as the app skips a failed fetch. */
function readSnapshots(directory: string): Capture[] {
  const fileNames = readdirSync(directory).filter((fileName) => /\.(geo)?json$/i.test(fileName));
  const snapshots = fileNames.flatMap((fileName) => {
    try {
      return [readCapture(path.join(directory, fileName))];
    } catch (error) {
      console.error(`Skipped a snapshot. ${String(error)}`);
      return [];
    }
  });
  if (snapshots.length === 0) throw new Error(`${directory} contains no GeoJSON feed`);
  return snapshots;
}

const { lat, lon, radiusKm, minMag } = program
  .name('npm run -s replay --')
  .argument('<directory>', 'directory of day-feed snapshots')
  .requiredOption('--lat <degrees>', 'centre latitude', (text) =>
    parseCoordinateOption(text, 'latitude'),
  )
  .requiredOption('--lon <degrees>', 'centre longitude', (text) =>
    parseCoordinateOption(text, 'longitude'),
  )
  .requiredOption('--radius-km <km>', 'radius; 20100 covers the world', (text) =>
    parseNumberOption(text, 0),
  )
  .requiredOption('--min-mag <magnitude>', 'minimum magnitude, or "any"', (text) =>
    text === 'any' ? text : parseNumberOption(text, -10),
  )
  .parse()
  .opts<{ lat: number; lon: number; radiusKm: number; minMag: MinimumMagnitude }>();

const snapshots = readSnapshots(resolveArgumentPath(program.args[0]));
for (const notice of await replaySnapshots(snapshots, { center: { lat, lon }, radiusKm }, minMag)) {
  console.log(JSON.stringify(notice));
}
