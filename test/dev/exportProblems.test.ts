import { findExportProblems } from '@/dev/exportProblems';

const createBytecode = (byteCount) => Buffer.concat([Buffer.from('c61fbc03c103191f', 'hex')], byteCount);

const VALID_EXPORT = {
  bundle: createBytecode(6_000_000),
  sourcePaths: ['/index.ts', '/node_modules/some-library/dev/index.js'],
  assetFileNames: ['Manrope_500Medium.ttf', 'back-icon.png'],
};

it('accepts an export at the size limit', () => {
  expect(findExportProblems(VALID_EXPORT)).toEqual([]);
});

it.each([
  ['not Hermes bytecode', { bundle: Buffer.from('var __BUNDLE_START_TIME__') }],
  ['6000001 bytes', { bundle: createBytecode(6_000_001) }],
  ['/dev/rooms/hum.ts', { sourcePaths: ['/index.ts', '/dev/rooms/hum.ts'] }],
  ['/test/fakes/fakeAudioEngine.ts', { sourcePaths: ['/index.ts', '/test/fakes/fakeAudioEngine.ts'] }],
  ['does not list /index.ts', { sourcePaths: ['index.ts', 'dev/rooms/hum.ts'] }],
  ['MaterialSymbols_400Regular.ttf', { assetFileNames: ['MaterialSymbols_400Regular.ttf'] }],
  ['Ionicons.ttf', { assetFileNames: ['Ionicons.ttf'] }],
])('reports %s', (expectedText, change) => {
  expect(findExportProblems({ ...VALID_EXPORT, ...change })).toEqual([expect.stringContaining(expectedText)]);
});
