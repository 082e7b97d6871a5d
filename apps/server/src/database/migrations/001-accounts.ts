export const ACCOUNTS_SQL = `
  create table users (
    id uuid primary key,
    phone text unique,
    email text unique,
    created_at bigint not null,
    check (phone is not null or email is not null)
  );

  create table sign_in_codes (
    contact text primary key,
    code_hash text not null,
    attempt_count integer not null,
    expires_at bigint not null
  );

  create table devices (
    id uuid primary key,
    user_id uuid not null references users,
    name text not null,
    created_at bigint not null,
    last_seen_at bigint not null
  );
  create index on devices (user_id);

  create table token_pairs (
    session_hash text primary key,
    refresh_hash text not null unique,
    user_id uuid not null references users,
    device_id uuid not null references devices on delete cascade,
    session_expires_at bigint not null,
    refresh_expires_at bigint not null,
    is_used boolean not null
  );
  create index on token_pairs (device_id);

  create table invites (
    code_hash text primary key,
    shop_id uuid not null,
    perms jsonb not null,
    created_by uuid not null references users,
    expires_at bigint not null,
    used_by uuid references users
  );

  -- The layout that rate-limiter-flexible expects.
  create table rate_limits (
    key text primary key,
    points integer not null,
    expire bigint
  );

  create table till_counters (
    shop_id uuid primary key,
    last_number integer not null
  );

  create table events (
    name text not null,
    at bigint not null,
    received_at bigint not null
  );
`;
