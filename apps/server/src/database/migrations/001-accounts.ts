import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const accountsMigration: Migration = {
  async up(database) {
    await sql`
      create table users (
        id uuid primary key default gen_random_uuid(),
        email text unique,
        password_hash text not null,
        name text not null,
        role text not null,
        company text not null,
        certification_no text,
        is_email_verified boolean not null default false,
        temperature_unit text not null default 'celsius',
        disabled_push_templates text[] not null default '{}',
        created_at timestamptz not null,
        deletion_requested_at timestamptz,
        check ((email is null) = (deletion_requested_at is not null))
      );
      create view active_users as select * from users where deletion_requested_at is null;

      create table sessions (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        last_used_at timestamptz not null,
        push_platform text,
        push_token text unique
      );
      create index on sessions (user_id);

      create table one_time_codes (
        user_id uuid not null references users on delete cascade,
        purpose text not null,
        code_hash text not null,
        attempt_count integer not null,
        expires_at timestamptz not null,
        primary key (user_id, purpose)
      );

      create table rate_limits (
        key text primary key,
        attempt_count integer not null,
        expires_at timestamptz not null
      );
    `.execute(database);
  },
};
