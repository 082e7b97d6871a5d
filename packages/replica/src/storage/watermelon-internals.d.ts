// WatermelonDB ships these modules without types. Its version is pinned exactly because of them.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query/index.js';

  type EncodeQuery = (
    query: SerializedQuery,
    isCount?: boolean,
  ) => [string, (string | number | null)[]];
  const exported: EncodeQuery | { default: EncodeQuery };
  export default exported;
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema/index.js' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations/index.js';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
