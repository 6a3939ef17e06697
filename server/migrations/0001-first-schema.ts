import { sql, type Kysely } from 'kysely';

// Secondary indexes are partial on a condition that always holds. A query can then use one only if
// it names that column; otherwise PostgreSQL, knowing nothing of a new team, may look an id up by
// scanning the team's part of any index that starts with team_id.

const PEOPLE = `
create table teams (
  id uuid primary key,
  name text not null,
  time_zone text not null,
  currency text not null,
  created_at timestamptz not null,
  version bigint not null
);

create table accounts (
  id uuid primary key,
  email text not null unique,
  name text not null,
  password_hash text not null,
  team_id uuid references teams,
  last_synced_at timestamptz,
  created_at timestamptz not null
);

create table tokens (
  hash text primary key,
  account_id uuid not null references accounts,
  used_at timestamptz not null,
  last_synced_at timestamptz,
  is_replay_pending boolean not null default false
);
create index on tokens (account_id);

create table mailed_codes (
  email text not null,
  purpose text not null check (purpose in ('signup', 'reset')),
  hash text not null,
  name text not null,
  tries integer not null,
  expires_at timestamptz not null,
  primary key (email, purpose)
);

create table throttles (
  action text not null,
  subject text not null,
  tries integer not null,
  expires_at timestamptz not null,
  primary key (action, subject)
);

create table members (
  team_id uuid not null references teams,
  id uuid not null references accounts,
  name text not null,
  email text not null,
  role text not null check (role in ('rep', 'manager', 'admin')),
  manager_id uuid,
  active boolean not null,
  time_zone text,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, manager_id) references members
);
create index on members (team_id, version) where version >= 0;

create table invites (
  team_id uuid not null references teams,
  code text not null unique,
  role text not null check (role in ('rep', 'manager', 'admin')),
  manager_id uuid,
  expires_at timestamptz not null,
  used_by uuid references accounts,
  primary key (team_id, code),
  foreign key (team_id, manager_id) references members
);`;

const HISTORY = `
create table team_heads (
  team_id uuid primary key references teams,
  version bigint not null default 0,
  tag text not null default '',
  shared_version bigint not null default 0,
  customers integer not null default 0,
  products integer not null default 0
) with (fillfactor = 20);

create table member_heads (
  team_id uuid not null,
  user_id uuid not null,
  own_version bigint not null,
  primary key (team_id, user_id),
  foreign key (team_id, user_id) references members
) with (fillfactor = 50);

create table marks (
  team_id uuid not null references teams,
  version bigint not null,
  tag text not null,
  primary key (team_id, version)
);

create table database_identity (value text primary key);

create table operations (
  team_id uuid not null,
  user_id uuid not null,
  id uuid not null,
  collection text not null,
  record_id uuid not null,
  received_at timestamptz not null,
  primary key (team_id, user_id, id),
  foreign key (team_id, user_id) references members
);`;

const CATALOGUE = `
create table categories (
  team_id uuid not null references teams,
  id uuid not null,
  name text not null,
  deleted boolean not null,
  replacement_id uuid,
  version bigint not null,
  primary key (team_id, id)
);
create index on categories (team_id, version) where version >= 0;

create table grades (
  team_id uuid not null references teams,
  id uuid not null,
  code text not null,
  color text not null,
  visit_interval_days integer,
  deleted boolean not null,
  replacement_id uuid,
  version bigint not null,
  primary key (team_id, id)
);
create index on grades (team_id, version) where version >= 0;

create table products (
  team_id uuid not null references teams,
  id uuid not null,
  name text not null,
  sku text not null,
  sku_key text,
  unit text not null,
  unit_price numeric(14, 2) not null,
  active boolean not null,
  edit_times jsonb not null,
  version bigint not null,
  primary key (team_id, id)
);
create index on products (team_id, version) where version >= 0;
create unique index on products (team_id, sku_key) where sku_key is not null;`;

const CUSTOMERS = `
create table customers (
  team_id uuid not null,
  id uuid not null,
  owner_id uuid not null,
  code text not null,
  code_key text,
  name text not null,
  contact text not null,
  phone text not null,
  address text not null,
  lat double precision,
  lng double precision,
  category_id uuid,
  grade_id uuid,
  notes text not null,
  archived boolean not null,
  last_visit_at timestamptz,
  created_by uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  edit_times jsonb not null,
  earlier_pins jsonb not null,
  from_visit boolean not null,
  import_state jsonb,
  deleted boolean not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, owner_id) references members,
  foreign key (team_id, created_by) references members,
  foreign key (team_id, category_id) references categories,
  foreign key (team_id, grade_id) references grades
);
create index on customers (team_id, version) where version >= 0;
create index on customers (team_id, owner_id) where owner_id is not null;
create index on customers (team_id, created_by, created_at) where created_by is not null;
create unique index on customers (team_id, code_key) where code_key is not null;

create table import_runs (
  team_id uuid not null references teams on delete cascade,
  id uuid not null,
  kind text not null check (kind in ('customers', 'products')),
  status text not null check (status in ('running', 'done', 'failed')),
  row_count integer,
  processed_count integer not null,
  columns json not null,
  result json,
  file bytea,
  updated_at timestamptz not null,
  primary key (team_id, id)
);

create table pin_moves (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  customer_id uuid not null,
  date date not null,
  at timestamptz not null,
  from_lat double precision not null,
  from_lng double precision not null,
  to_lat double precision not null,
  to_lng double precision not null,
  distance_m integer not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members,
  foreign key (team_id, customer_id) references customers
);
create index on pin_moves (team_id, user_id, version) where version >= 0;`;

const DAYS = `
create table attendance (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  date date not null,
  time_zone text not null,
  state text not null check (state in ('in', 'out')),
  in_at timestamptz not null,
  in_lat double precision,
  in_lng double precision,
  in_accuracy_m double precision,
  in_mocked boolean not null,
  in_weak boolean not null,
  in_photo uuid,
  out_at timestamptz,
  out_lat double precision,
  out_lng double precision,
  out_accuracy_m double precision,
  out_mocked boolean not null,
  out_weak boolean not null,
  out_photo uuid,
  auto_closed boolean not null,
  recorded_times jsonb,
  corrections jsonb not null default '[]',
  distance_km double precision not null,
  tracking_stopped boolean not null,
  flags jsonb not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members
);
create index on attendance (team_id, user_id, version) where version >= 0;
create unique index on attendance (team_id, user_id, date) where date is not null;
create index on attendance (team_id, user_id, date) where state = 'in';

create table pings (
  team_id uuid not null,
  user_id uuid not null,
  date date not null,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision,
  mocked boolean not null,
  primary key (team_id, user_id, date, at),
  foreign key (team_id, user_id) references members
);

create table reports (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  date date not null,
  visits integer not null,
  orders integer not null,
  order_total numeric(30, 2) not null,
  distance_km double precision not null,
  hours double precision not null,
  hours_unconfirmed boolean not null,
  summary text not null,
  problems text not null,
  tomorrow text not null,
  status text not null check (status in ('draft', 'submitted')),
  counted_at timestamptz not null,
  flags jsonb not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members
);
create index on reports (team_id, user_id, version) where version >= 0;
create unique index on reports (team_id, user_id, date) where date is not null;

create table photos (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  is_uploaded boolean not null default false,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members
);`;

const MANAGEMENT = `
create table plans (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  date date not null,
  customer_id uuid not null,
  seq integer not null,
  status text not null check (status in ('planned', 'visited', 'skipped')),
  skip_reason text not null,
  created_by uuid not null,
  edited_at timestamptz not null,
  deleted boolean not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members,
  foreign key (team_id, created_by) references members,
  foreign key (team_id, customer_id) references customers
);
create index on plans (team_id, user_id, version) where version >= 0;
create unique index on plans (team_id, user_id, date, customer_id) where date is not null;
create index on plans (team_id, customer_id) where customer_id is not null;

create table targets (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  month text not null,
  visits integer not null,
  order_amount numeric(14, 2) not null,
  new_customers integer not null,
  edited_at timestamptz not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members
);
create index on targets (team_id, user_id, version) where version >= 0;
create unique index on targets (team_id, user_id, month) where month is not null;

create table guidance (
  team_id uuid not null,
  id uuid not null,
  author_id uuid not null,
  user_id uuid not null,
  ref_type text not null check (ref_type in ('visit', 'report')),
  ref_id uuid not null,
  text text not null,
  read boolean not null,
  unread_by uuid[] not null default '{}',
  created_at timestamptz not null,
  updated_at timestamptz not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, author_id) references members,
  foreign key (team_id, user_id) references members
);
create index on guidance (team_id, user_id, version) where version >= 0;
create index on guidance (team_id, ref_id) where ref_id is not null;
create index on guidance (team_id, created_at) where unread_by <> '{}';`;

// Lines name their product without a foreign key: after a restore, an order may come back before its product.
// order_lines, order_total and order_line_count hold the order as corrected. order_corrections is
// append-only: its length is the order's revision, and entry n has the lines of revision n.
// A line's visit_user_id, visit_customer_id, visit_date and visit_check_in_at are copied from its visit
// on submission and null before it, so that lines are aggregated without a join over the history.
const VISITS = `
create table visits (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  customer_id uuid not null,
  customer_name text not null,
  plan_item_id uuid,
  date date not null,
  status text not null check (status in ('draft', 'in_progress', 'submitted')),
  outcome text not null check (outcome in ('visited', 'shop_closed', 'phone_order')),
  check_in_at timestamptz not null,
  check_in_lat double precision not null,
  check_in_lng double precision not null,
  check_in_accuracy_m double precision,
  check_in_mocked boolean not null,
  check_in_weak boolean not null,
  check_in_distance_m integer not null,
  check_in_photo uuid,
  out_of_range boolean not null,
  out_of_range_reason text not null,
  check_out_at timestamptz,
  display_photos uuid[] not null,
  display_score smallint,
  summary text not null,
  order_corrections jsonb not null default '[]',
  order_total numeric(22, 2) not null,
  order_line_count integer not null,
  lines_length integer not null,
  flags jsonb not null,
  deleted boolean not null,
  version bigint not null,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members,
  foreign key (team_id, customer_id) references customers,
  foreign key (team_id, plan_item_id) references plans
);
create index on visits (team_id, user_id, version) where version >= 0;
create index on visits (team_id, user_id, date) where date is not null;
create index on visits (team_id, user_id, status) where status is not null;
-- Monthly counts are index-only scans, which need a current visibility map for recent rows.
create index on visits (team_id, user_id, date) where date is not null and status = 'submitted';
alter table visits set (autovacuum_vacuum_insert_scale_factor = 0.01);
create index on visits (team_id, customer_id, check_in_at) where customer_id is not null;
create index on visits (team_id, check_in_at) where check_in_at is not null;

create table order_lines (
  team_id uuid not null,
  visit_id uuid not null,
  seq smallint not null,
  id uuid not null,
  product_id uuid not null,
  product_name text not null,
  qty integer not null,
  list_price numeric(14, 2) not null,
  unit_price numeric(14, 2) not null,
  line_total numeric(19, 2) not null,
  visit_user_id uuid,
  visit_customer_id uuid,
  visit_date date,
  visit_check_in_at timestamptz,
  primary key (team_id, visit_id, seq),
  foreign key (team_id, visit_id) references visits
);
create index on order_lines (team_id, visit_user_id, visit_date) where visit_date is not null;

create table expense_lines (
  team_id uuid not null,
  visit_id uuid not null,
  seq smallint not null,
  id uuid not null,
  type text not null check (type in ('gift', 'promotion', 'travel', 'other')),
  amount numeric(14, 2) not null,
  note text not null,
  visit_user_id uuid,
  visit_customer_id uuid,
  visit_date date,
  visit_check_in_at timestamptz,
  primary key (team_id, visit_id, seq),
  foreign key (team_id, visit_id) references visits
);
create index on expense_lines (team_id, visit_user_id, visit_date) where visit_date is not null;

create table stock_lines (
  team_id uuid not null,
  visit_id uuid not null,
  seq smallint not null,
  id uuid not null,
  product_id uuid not null,
  product_name text not null,
  qty integer not null,
  visit_user_id uuid,
  visit_customer_id uuid,
  visit_date date,
  visit_check_in_at timestamptz,
  primary key (team_id, visit_id, seq),
  foreign key (team_id, visit_id) references visits
);
create index on stock_lines (team_id, visit_user_id, visit_date) where qty = 0;
create index on stock_lines (team_id, visit_customer_id, product_id, visit_check_in_at, visit_id)
  where visit_customer_id is not null;`;

// `flags` has one row per record and flag kind, so that managers page and count flags without
// scanning the records. The server derives its rows in src/flags/flagIndex.ts.
const FLAGS = `
create table flags (
  team_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  record_type text not null check (record_type in ('visit', 'attendance', 'report', 'pinMove')),
  record_id uuid not null,
  customer_id uuid,
  date date not null,
  at timestamptz not null,
  kind text not null,
  flag jsonb not null,
  flag_count integer not null,
  status text not null default 'unseen' check (status in ('unseen', 'seen')),
  reviewed_by uuid,
  reviewed_at timestamptz,
  primary key (team_id, id),
  foreign key (team_id, user_id) references members,
  foreign key (team_id, reviewed_by) references members
);
create index on flags (team_id, record_id) where record_id is not null;
create index on flags (team_id, status, at, id) where status is not null;
create index on flags (team_id, status, user_id, kind) where status is not null;`;

// team_version is the team's version when the batch was taken: only visits with a higher version can
// be waiting. An entry's snapshot is its content in the batch's file. Rows that a receipt recreates
// after a restore have neither, and may precede their visit, so visit_id has no foreign key.
const ORDER_BATCHES = `
create table order_batches (
  team_id uuid not null references teams,
  id uuid not null,
  number integer not null,
  created_at timestamptz not null,
  author_name text not null,
  new_count integer not null,
  corrected_count integer not null,
  cancelled_count integer not null,
  row_count integer not null,
  order_total numeric(30, 2) not null,
  is_downloaded boolean not null default false,
  team_version bigint not null default 0,
  primary key (team_id, id)
);

create table order_batch_entries (
  team_id uuid not null,
  visit_id uuid not null,
  batch_id uuid not null,
  seq integer not null,
  date date not null,
  change text not null check (change in ('new', 'corrected', 'cancelled')),
  correction_id uuid,
  corrected_at timestamptz,
  snapshot json,
  primary key (team_id, visit_id, batch_id),
  foreign key (team_id, batch_id) references order_batches
);
create index on order_batch_entries (team_id, batch_id, seq) where seq > 0;`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const part of [
    PEOPLE,
    HISTORY,
    CATALOGUE,
    CUSTOMERS,
    DAYS,
    MANAGEMENT,
    VISITS,
    FLAGS,
    ORDER_BATCHES,
  ])
    await sql.raw(part).execute(db);
}
