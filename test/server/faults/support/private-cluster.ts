import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';

const PORT = 5432;

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const [uid, gid] = await Promise.all(['-u', '-g'].map((flag) => execa('id', [flag, 'postgres'])));
  return { uid: Number(uid.stdout), gid: Number(gid.stdout) };
}

/** Starts a PostgreSQL cluster that a test may crash. It listens only on a Unix socket in its own directory. */
export async function startPrivateCluster() {
  const owner = await getClusterOwner();
  const directory = await mkdtemp(join(tmpdir(), 'dishwasher-pg-'));
  await chown(directory, owner.uid, owner.gid);
  // Debian keeps the server's programs off PATH.
  const { stdout: binaryDirectory } = await execa('pg_config', ['--bindir']);
  const env = { PATH: `${process.env.PATH}:${binaryDirectory}`, PGDATA: directory, LC_ALL: 'C' };
  const runProgram = execa({ ...owner, cwd: directory, env });

  const serverOptions = `-h '' -p ${PORT} -k '${directory}'`;
  const start = () =>
    runProgram('pg_ctl', ['start', '--wait', '--log', 'server.log', '--options', serverOptions]);
  // Immediate mode skips the checkpoint, so the next start runs crash recovery.
  const crash = () => runProgram('pg_ctl', ['stop', '--wait', '--mode', 'immediate']);

  await runProgram('initdb', [
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--encoding',
    'UTF8',
    '--no-sync',
  ]);
  await start();
  return {
    databaseUrl: `postgres://postgres@${encodeURIComponent(directory)}:${PORT}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rm(directory, { recursive: true })),
  };
}
