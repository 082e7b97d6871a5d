import { buildCollectionTable, buildShopIsolation } from './table-builders.ts';

export const CATALOG_SQL = [
  `create table shop_heads (
     shop_id uuid primary key,
     version bigint not null default 0,
     token text not null default '',
     last_adjusted_at bigint not null default 0,
     collection_versions jsonb not null default '{}'
   );
   grant select, update on shop_heads to pg_database_owner;

   create table shop_commits (
     shop_id uuid not null,
     version bigint not null,
     token text not null,
     primary key (shop_id, version)
   );
   ${buildShopIsolation('shop_commits')}

   create table changes (
     shop_id uuid not null,
     version bigint not null,
     created_at bigint not null,
     arrived_at bigint not null,
     user_id uuid not null,
     id text collate "C" not null,
     type text not null,
     data json not null,
     primary key (shop_id, id)
   );
   create index on changes (shop_id, user_id, version) where version is not null;
   ${buildShopIsolation('changes')}`,
  buildCollectionTable(
    'shops',
    `name text not null,
     owner_id text not null,
     created_at bigint not null,
     utc_offset_minutes bigint not null,
     round_off_limit bigint not null,
     phone text,
     address text,
     field_times jsonb not null`,
  ),
  buildCollectionTable(
    'members',
    `user_id text not null,
     name text not null,
     role text not null,
     perms jsonb not null,
     status text not null,
     joined_at bigint not null,
     field_times jsonb not null,
     check (role in ('owner', 'staff')),
     check (status in ('active', 'removed'))`,
  ),
  buildCollectionTable(
    'products',
    `name text not null,
     archived boolean not null,
     has_documents boolean not null,
     field_times jsonb not null,
     category text not null,
     spec text not null,
     pack_unit text not null,
     loose_unit text not null,
     per_pack bigint not null,
     loose_allowed boolean not null,
     pack_price bigint not null,
     loose_price bigint not null,
     barcode text,
     low_stock bigint not null,
     kind text not null,
     manufacturer text,
     manufacturer_contact text,
     registration_number text,
     origin text,
     seed_quality text,
     shelf_life_months bigint,
     trace_key text,
     stock bigint not null,
     stock_value bigint not null,
     last_cost jsonb,
     revisions jsonb not null,
     check (per_pack >= 1 and pack_price >= 0 and loose_price >= 0)`,
  ),
  buildCollectionTable(
    'customers',
    `name text not null,
     archived boolean not null,
     has_documents boolean not null,
     field_times jsonb not null,
     phone text,
     village text,
     note text not null,
     credit_limit bigint,
     due_date text,
     balance bigint not null,
     merged_into_id text,
     merged_balance bigint`,
  ),
  buildCollectionTable(
    'suppliers',
    `name text not null,
     archived boolean not null,
     has_documents boolean not null,
     field_times jsonb not null,
     phone text,
     note text not null,
     balance bigint not null`,
  ),
  buildCollectionTable(
    'promotions',
    `name text not null,
     start text not null,
     "end" text not null,
     active boolean not null,
     items jsonb not null,
     field_times jsonb not null,
     revisions jsonb not null`,
  ),
  // Listing a user's shops is the one read that is not scoped to a shop.
  `create index on members (id);
   create policy own_memberships on members for select
     using (id = current_setting('app.user_id', true));`,
].join('\n');
