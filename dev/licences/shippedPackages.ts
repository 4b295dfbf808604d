import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PACKAGE_DIRECTORY = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function runTool(toolArguments: string[]): string {
  return execFileSync('npx', toolArguments, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
}

/** Returns the source files of the iOS and Android release bundles. */
function listBundledFiles(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'evenhush-licences-'));
  try {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    runTool([
      'expo',
      'export',
      ...platforms,
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      outputDirectory,
    ]);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8')).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns the directories of the packages whose native code is linked into the app on `platform`. */
function listLinkedPackages(platform: string): string[] {
  const queryAutolinking = (command: string): string =>
    runTool(['expo-modules-autolinking', command, '--platform', platform, '--json']);
  const expoModules: Record<string, { path: string }> = JSON.parse(queryAutolinking('search'));
  const nativeModules: Record<string, { root: string }> = JSON.parse(
    queryAutolinking('react-native-config'),
  ).dependencies;

  return [
    ...Object.values(expoModules).map((module) => module.path),
    ...Object.values(nativeModules).map((module) => module.root),
  ];
}

/** Returns the directory, relative to the project root, of each npm package that has code in a release. */
export function listShippedPackages(): string[] {
  const paths = [...listBundledFiles(), ...listLinkedPackages('ios'), ...listLinkedPackages('android')];
  return [...new Set(paths.flatMap((file) => file.match(PACKAGE_DIRECTORY) ?? []))].sort();
}
