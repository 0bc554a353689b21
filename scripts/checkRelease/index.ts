import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  findAndroidViolations,
  findBundleViolations,
  findIosViolations,
  type NativeConfig,
} from './findViolations';

const PLATFORMS = ['ios', 'android'];

function runExpo(...expoArguments: string[]): string {
  return execFileSync(process.execPath, ['scripts/runExpo.mjs', ...expoArguments], {
    encoding: 'utf8',
  });
}

function checkBundles(outputDirectory: string): string[] {
  // The Hermes compiler is not published for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const flags = [...PLATFORMS.map((platform) => `--platform=${platform}`), '--source-maps'];
  if (!hasHermesCompiler) flags.push('--no-bytecode');
  runExpo('export', '--output-dir', outputDirectory, ...flags);

  const readOutput = (fileName: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
  const { fileMetadata } = readOutput('metadata.json');
  return PLATFORMS.flatMap((platform) => {
    const { bundle } = fileMetadata[platform];
    const { sources } = readOutput(`${bundle}.map`);
    console.log(`Compiled ${bundle} from ${sources.length} modules`);
    const bundleBytes = readFileSync(path.join(outputDirectory, bundle));
    return findBundleViolations(sources, bundleBytes).map(
      (violation) => `${platform}: ${violation}`,
    );
  });
}

function checkNativeConfig(): string[] {
  const config: NativeConfig = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))
    ._internal.modResults;
  return [...findIosViolations(config.ios), ...findAndroidViolations(config.android)];
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'faultlight-release-'));
try {
  const violations = [...checkNativeConfig(), ...checkBundles(outputDirectory)];
  if (violations.length > 0) throw new Error(`release violations:\n- ${violations.join('\n- ')}`);
  console.log('The release bundles and the native config have no violations');
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
