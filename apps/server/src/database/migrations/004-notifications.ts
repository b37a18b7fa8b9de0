import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const notificationsMigration: Migration = {
  async up(database) {
    await sql`
      create table notifications (
        id uuid primary key default gen_random_uuid(),
        sequence bigint generated always as identity,
        user_id uuid not null references users on delete cascade,
        template text not null,
        kind text not null,
        title text not null,
        body text,
        machine_id uuid references machines,
        alarm_id uuid,
        cycle_id uuid,
        invitation_id uuid references invitations on delete cascade,
        created_at timestamptz not null,
        read_at timestamptz
      );
      create index on notifications (user_id, created_at, sequence);
      create index on notifications (user_id) where read_at is null;
      create index on notifications (machine_id);
      create index on notifications (invitation_id) where invitation_id is not null;

      create table alarm_pushes (
        machine_id uuid not null references machines,
        code text not null,
        severity text not null,
        pushed_at timestamptz not null,
        primary key (machine_id, code, severity)
      );
    `.execute(database);
  },
};
