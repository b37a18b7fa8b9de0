import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const machinesMigration: Migration = {
  async up(database) {
    await sql`
      create table models (
        model text primary key,
        name text not null,
        kind text not null,
        alarm_texts jsonb not null,
        maintenance_interval_days integer,
        maintenance_interval_cycles integer,
        default_thresholds jsonb
      );

      create table documents (
        id uuid primary key,
        model text not null,
        title text not null,
        kind text not null,
        version text not null,
        size_bytes bigint not null,
        published_at timestamptz not null,
        unique (model, kind, title, version)
      );

      create table machines (
        id uuid primary key default gen_random_uuid(),
        serial text not null unique,
        model text not null,
        pairing_code_hash text not null,
        secret_hash text not null,
        owner_id uuid references users,
        paired_at timestamptz,
        nickname text not null default '',
        site_name text not null default '',
        site_lat float8,
        site_lng float8,
        site_address text,
        time_zone text not null default 'UTC',
        firmware_version text,
        programs jsonb not null default '[]',
        parameters jsonb not null default '[]',
        last_maintenance_on date,
        maintenance_counted_from timestamptz,
        cycles_since_maintenance integer not null default 0,
        is_maintenance_reminder_sent boolean not null default false,
        check ((owner_id is null) = (paired_at is null))
      );
      create index on machines (owner_id);

      -- Every telemetry message rewrites a row. Free space keeps the updates heap-only.
      create table machine_states (
        machine_id uuid primary key references machines,
        last_seen_at timestamptz,
        reported_at timestamptz,
        readings jsonb,
        alarms jsonb not null default '[]',
        totalizer jsonb,
        totalizer_updated_at timestamptz
      ) with (fillfactor = 50);

      create table chemical_levels (
        machine_id uuid not null references machines,
        hour timestamptz not null,
        detergent_pct float8,
        rinse_aid_pct float8,
        primary key (machine_id, hour)
      );
      create index on chemical_levels using brin (hour);

      create table rejected_messages (
        sequence bigint generated always as identity,
        machine_id uuid not null references machines,
        topic text not null,
        code text not null,
        message text not null,
        payload_excerpt bytea not null,
        received_at timestamptz not null,
        primary key (machine_id, sequence)
      );

      create table ownerships (
        id uuid primary key default gen_random_uuid(),
        machine_id uuid not null references machines,
        owner_id uuid not null references users on delete cascade,
        started_at timestamptz not null,
        ended_at timestamptz
      );
      create index on ownerships (machine_id);
      create index on ownerships (owner_id);

      create table invitations (
        id uuid primary key default gen_random_uuid(),
        machine_id uuid not null references machines,
        email text not null,
        state text not null,
        technician_id uuid references users on delete cascade,
        created_at timestamptz not null
      );
      create unique index on invitations (machine_id, email) where state in ('pending', 'accepted');
      create index on invitations (machine_id);
      create index on invitations (email);
      create index on invitations (technician_id);

      create view machine_access as
        select id as machine_id, owner_id as user_id from machines where owner_id is not null
        union all
        select machine_id, technician_id from invitations where state = 'accepted';
    `.execute(database);
  },
};
