import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HOUR_MS } from '@lib/time';

import { createFeature, createFeedText } from '../fakes/features';
import { NOW } from '../support/quakes';

const directory = mkdtempSync(path.join(tmpdir(), 'faultlight-replay-'));

function runReplay(options) {
  const scriptArguments = ['scripts/runTypeScript.mjs', 'scripts/replay/index.ts', directory];
  return spawnSync(process.execPath, [...scriptArguments, ...options.split(' ')], {
    encoding: 'utf8',
  });
}

beforeAll(() => {
  const snapshots = [
    [createFeature({ id: 'old', time: NOW - HOUR_MS })],
    [createFeature({ id: 'late', time: NOW })],
    [createFeature({ id: 'renamed', ids: ',late,renamed,', time: NOW })],
  ];
  snapshots.forEach((features, index) => {
    writeFileSync(
      path.join(directory, `${9 - index}.geojson`),
      createFeedText(features, NOW + 2 * index * HOUR_MS),
    );
  });
});

afterAll(() => rmSync(directory, { recursive: true }));

test('prints one JSON line for each notice, in snapshot time order', () => {
  const { stdout } = runReplay('--lat -10 --lon -20 --radius-km 20100 --min-mag 2.5');
  expect(JSON.parse(stdout)).toEqual({
    at: NOW + 2 * HOUR_MS,
    title: 'M4.6 earthquake · Watch area',
    body: expect.stringMatching(/Past event, not a warning\.$/),
    ids: ['late'],
  });
});

test('rejects an out-of-range option and names it', () => {
  const { status, stderr } = runReplay('--lat 95 --lon 0 --radius-km 10 --min-mag 2.5');
  expect([status, stderr]).toEqual([1, expect.stringContaining('Latitude must be between')]);
});
