import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');
const JSI_DIRECTORY = path.join(MODULES_DIRECTORY, 'react-native/ReactCommon/jsi');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'evenhush-patch-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

it("compiles the patched listener set against React Native's JSI, and keeps it intact across two threads", () => {
  const executablePath = path.join(outputDirectory, 'runtimeListenerRace');
  execFileSync('g++', [
    '-std=c++20',
    '-pthread',
    `-I${JSI_DIRECTORY}`,
    `-I${path.join(MODULES_DIRECTORY, 'react-native-audio-api/common/cpp')}`,
    path.join(__dirname, 'runtimeListenerRace.cpp'),
    path.join(JSI_DIRECTORY, 'jsi/jsi.cpp'),
    `-o${executablePath}`,
  ]);

  const output = execFileSync(executablePath, { encoding: 'utf8', timeout: 60_000 });

  expect(output).toBe('remaining listeners: 0');
});
