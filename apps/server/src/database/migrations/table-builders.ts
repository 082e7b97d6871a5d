// Released migrations call these functions, so their output must never change.

/**
 * Limits `table` to the shop named by the transaction's `app.shop_id` setting. The policy binds
 * pg_database_owner, the role of every scoped transaction. It is not forced on the table's owner,
 * because pg_dump and migrations run as the owner and must see every row.
 */
export function buildShopIsolation(table: string): string {
  return `
    alter table ${table} enable row level security;
    grant select, insert, update on ${table} to pg_database_owner;
    create policy shop_isolation on ${table}
      using (shop_id = (select nullif(current_setting('app.shop_id', true), '')::uuid));`;
}

/**
 * `version` is the shop's counter at the row's last write, and is unique within the shop.
 * Every secondary index is partial, with a predicate that only its own queries imply. The planner
 * could otherwise answer a lookup by id by scanning all of the shop's entries in that index.
 */
export function buildCollectionTable(table: string, columns: string): string {
  return `
    create table ${table} (
      shop_id uuid not null,
      version bigint not null,
      updated_at bigint not null,
      id text collate "C" not null,
      deleted boolean,
      ${columns},
      primary key (shop_id, id)
    );
    create index on ${table} (shop_id, version) where version is not null;
    ${buildShopIsolation(table)}`;
}

export function buildDocumentTable(table: string, columns: string): string {
  return buildCollectionTable(
    table,
    `change_id text not null,
     status text not null check (status in ('posted', 'void')),
     at bigint not null,
     created_at bigint not null,
     created_by text not null,
     receipt_number text,
     note text,
     replaces text,
     replaced_by text,
     original jsonb,
     voided_at bigint,
     voided_by text,
     return_ids jsonb,
     ${columns}`,
  );
}
