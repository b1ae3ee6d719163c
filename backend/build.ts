import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: {
    main: 'main.ts',
    'back-office-thread': 'back-office/back-office-thread.ts',
    'pdf-thread': 'pdf-thread.ts',
    'import-thread': 'services/employees/import/file/import-thread.ts',
    'shrink-process': 'services/files/shrink-process.ts',
    'roster-thread': 'services/rosters/solver/roster-thread.ts',
    'xlsx-thread': 'plumbing/spreadsheets/xlsx-thread.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // core ships as TypeScript, so it is bundled; every other package loads from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@prumo/core'),
});
