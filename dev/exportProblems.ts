export interface PlatformExport {
  bundle: Buffer;
  /** From the source map: relative to the repository root, with a leading slash. */
  sourcePaths: string[];
  assetFileNames: string[];
}

const MAX_BUNDLE_BYTES = 6_000_000;

/** The first 8 bytes of every Hermes bytecode file. */
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/**
 * The text fonts. An import of a font package's index would add all of its weights. The native build already
 * contains Ionicons.ttf, so an exported copy would be a duplicate.
 */
const EXPECTED_FONT_FILE_NAMES = ['Manrope_300Light.ttf', 'Manrope_500Medium.ttf', 'Manrope_700Bold.ttf'];

/** Returns one message for each way in which a platform's export is not fit for release. */
export function findExportProblems({ bundle, sourcePaths, assetFileNames }: PlatformExport): string[] {
  const problems: string[] = [];
  if (bundle.toString('hex', 0, 8) !== HERMES_MAGIC_HEX) problems.push('The bundle is not Hermes bytecode');
  if (bundle.length > MAX_BUNDLE_BYTES) {
    problems.push(`The bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  // Without this, a change in the source map's path format would let every path pass the next check.
  if (!sourcePaths.includes('/index.ts')) problems.push('The source map does not list /index.ts');
  for (const sourcePath of sourcePaths) {
    if (/^\/(dev|test)\//.test(sourcePath)) problems.push(`The bundle contains ${sourcePath}`);
  }
  for (const fileName of assetFileNames) {
    const isUnexpectedFont = /\.[ot]tf$/.test(fileName) && !EXPECTED_FONT_FILE_NAMES.includes(fileName);
    if (isUnexpectedFont) problems.push(`The export contains the unexpected font ${fileName}`);
  }
  return problems;
}
