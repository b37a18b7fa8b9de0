import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

// owner_id is the owner at the time of the record. Deleting that user deletes the record.
export const recordsMigration: Migration = {
  async up(database) {
    await sql`
      create table alarms (
        id uuid primary key default gen_random_uuid(),
        sequence bigint generated always as identity,
        machine_id uuid not null references machines,
        owner_id uuid not null references users on delete cascade,
        code text not null,
        severity text not null,
        raised_at timestamptz not null,
        cleared_at timestamptz,
        ack_by uuid references users on delete set null,
        ack_at timestamptz
      );
      create unique index on alarms (machine_id, code) where cleared_at is null;
      create index on alarms (owner_id, machine_id, raised_at, sequence);
      create index on alarms (ack_by) where ack_by is not null;

      create table commands (
        id uuid primary key default gen_random_uuid(),
        sequence bigint generated always as identity,
        machine_id uuid not null references machines,
        owner_id uuid not null references users on delete cascade,
        user_id uuid references users on delete set null,
        idempotency_key text,
        action jsonb not null,
        state text not null,
        reason text,
        late_result text,
        created_at timestamptz not null,
        sent_at timestamptz,
        updated_at timestamptz not null,
        unique (user_id, idempotency_key)
      );
      create unique index on commands (machine_id) where state in ('pending', 'sent');
      create index on commands (owner_id, machine_id, (action ->> 'type'), created_at, sequence);

      create table maintenance_logs (
        id uuid primary key default gen_random_uuid(),
        sequence bigint generated always as identity,
        machine_id uuid not null references machines,
        owner_id uuid not null references users on delete cascade,
        technician_id uuid references users on delete set null,
        kind text not null,
        notes text not null,
        alarm_ids uuid[] not null,
        done_on date not null,
        created_at timestamptz not null
      );
      create index on maintenance_logs (owner_id, machine_id, done_on, sequence);
      create index on maintenance_logs (technician_id);

      create table threshold_changes (
        id uuid primary key default gen_random_uuid(),
        sequence bigint generated always as identity,
        owner_id uuid not null references users on delete cascade,
        model text not null,
        author_id uuid references users on delete set null,
        previous_thresholds jsonb not null,
        thresholds jsonb not null,
        reason text not null,
        created_at timestamptz not null
      );
      create index on threshold_changes (owner_id, model, created_at, sequence);
      create index on threshold_changes (author_id);

      create table cycles (
        id uuid primary key default gen_random_uuid(),
        machine_id uuid not null references machines,
        owner_id uuid references users on delete cascade,
        ownership_id uuid,
        cycle_number bigint not null,
        reported_start_ms bigint not null,
        started_at timestamptz not null,
        ended_at timestamptz not null,
        is_time_uncertain boolean not null,
        program_id text not null,
        program_name text not null,
        min_wash_temp_c float8,
        min_rinse_temp_c float8,
        wash_threshold_c float8 not null,
        rinse_threshold_c float8 not null,
        result text not null,
        failure_reasons text[] not null,
        load_fill_pct float8,
        water_l float8,
        energy_kwh float8,
        rinse_start_sec float8,
        missing_count_before bigint not null default 0,
        unique (machine_id, cycle_number, reported_start_ms)
      );
      create index on cycles (owner_id, machine_id, started_at, cycle_number);
      create index on cycles (owner_id, machine_id, started_at, cycle_number) where result = 'fail';
      create index on cycles (owner_id, machine_id, started_at) where missing_count_before > 0;

      -- Apart from cycles, so that lists and aggregates read narrow rows.
      create table cycle_samples (
        cycle_id uuid primary key references cycles on delete cascade,
        samples jsonb not null
      );

      create table corrective_actions (
        id uuid primary key default gen_random_uuid(),
        sequence bigint generated always as identity,
        cycle_id uuid not null references cycles on delete cascade,
        author_id uuid references users on delete set null,
        action text not null,
        note text not null,
        created_at timestamptz not null
      );
      create index on corrective_actions (cycle_id);
      create index on corrective_actions (author_id);

      -- Derived from the latest owner's cycles, by day in time_zone.
      create table cycle_days (
        machine_id uuid not null references machines,
        owner_id uuid not null references users on delete cascade,
        time_zone text not null,
        day date not null,
        cycle_count integer not null,
        passed_count integer not null,
        failed_count integer not null,
        incomplete_count integer not null,
        exempt_count integer not null,
        uncorrected_count integer not null,
        missing_count bigint not null,
        program_counts jsonb not null,
        min_wash_temp_c float8,
        min_rinse_temp_c float8,
        load_count integer not null,
        load_sum_pct float8 not null,
        water_count integer not null,
        water_sum_l float8 not null,
        energy_count integer not null,
        energy_sum_kwh float8 not null,
        primary key (machine_id, day)
      );
      create index on cycle_days (owner_id);
    `.execute(database);
  },
};
