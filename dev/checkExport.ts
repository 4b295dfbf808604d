// Checks the output of `expo export --source-maps --dump-assetmap`, and exits with 1 on any problem.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findExportProblems, type PlatformExport } from './exportProblems';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}
type AssetMap = Record<string, { name: string; type: string; fileHashes: string[] }>;

const readOutput = (relativePath: string): Buffer => readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
const readJson = <Value>(relativePath: string): Value => JSON.parse(readOutput(relativePath).toString());

function readPlatformExport(platform: string): PlatformExport {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const assetHashes = new Set(assets.map((asset) => path.basename(asset.path)));
  return {
    bundle: readOutput(bundle),
    sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    assetFileNames: Object.values(readJson<AssetMap>('assetmap.json'))
      .filter(({ fileHashes }) => fileHashes.some((hash) => assetHashes.has(hash)))
      .map(({ name, type }) => `${name}.${type}`),
  };
}

for (const platform of ['ios', 'android']) {
  const platformExport = readPlatformExport(platform);
  console.log(`${platform}: ${platformExport.bundle.length} bytes of bytecode`);
  for (const problem of findExportProblems(platformExport)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
