import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Capture, parseCapture } from '../test/fakes/features';

// The package's `exports` map hides its data files.
export const SAMPLE_CAPTURE_PATH = path.resolve('node_modules/vega-datasets/data/earthquakes.json');

/** npm runs scripts in the package root; INIT_CWD is the directory that the user was in. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

export function readCapture(filePath: string): Capture & { text: string } {
  const text = new TextDecoder().decode(readFileSync(filePath));
  return { ...parseCapture(text, filePath), text };
}
