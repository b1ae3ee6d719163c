import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { EXPO_CLI, expoEnvironment } from '@prumo/dev/server/metro';
import { expect, test } from 'vitest';
import { scratchFolder } from './programs';

/** The top folders of the repository that the source maps under a folder name. */
function foldersBundledIn(folder) {
  const sources = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
  return new Set(sources.map((source) => source.replace(/^[./]+/, '').split('/')[0]));
}

function expectOnlyShippedCode(folder) {
  const bundled = foldersBundledIn(folder);
  expect(bundled).toContain('core');
  expect(['dev', 'test', 'benchmarks'].filter((name) => bundled.has(name))).toEqual([]);
}

test('the server bundle holds nothing from dev/ or test/', () => {
  expectOnlyShippedCode('backend/dist');
});

async function exportRelease(platform, serverUrl) {
  const folder = scratchFolder();
  // Hermes ships its Linux compiler for x64 only.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const options = ['--platform', platform, '--source-maps', '--output-dir', folder, ...bytecode];
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', ...options], {
    cwd: 'frontend',
    env: { ...expoEnvironment(), PUBLIC_URL: serverUrl },
  });
  return folder;
}

test('a phone release for a plain HTTP server is not built', async () => {
  await expect(exportRelease('android', 'http://ponto.example')).rejects.toThrow(
    'A phone release needs PUBLIC_URL, the https address of its server.',
  );
});

test(
  'the Android, iOS and web bundles build, and hold nothing from dev/ or test/',
  { timeout: 1_800_000 },
  async () => {
    const folder = await exportRelease('all', 'https://ponto.example');
    for (const platform of ['android', 'ios', 'web'])
      expectOnlyShippedCode(join(folder, '_expo/static/js', platform));
  },
);
