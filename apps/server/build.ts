import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: {
    main: 'src/main.ts',
    'audit-books': 'src/audit-books.ts',
    'import-process': 'src/imports/import-process.ts',
  },
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  // The ledger is TypeScript source, so it is bundled. Other dependencies load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@books/')),
});
