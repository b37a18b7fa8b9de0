import { runCli } from './run-cli';

// A failed write also reaches its callback, where it is reported. Without a listener it ends the process.
process.stdout.on('error', () => undefined);

process.exitCode = await runCli(process.argv.slice(2), {
  environment: process.env,
  stdout: process.stdout,
  stderr: process.stderr,
});
