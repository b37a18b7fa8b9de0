# shellcheck shell=bash
# Sourced by .ci/run.

# PostgreSQL refuses to run as root.
run_unprivileged() {
  if ((EUID == 0)); then
    (cd / && setpriv --reuid postgres --regid postgres --init-groups "$@")
  else
    "$@"
  fi
}

get_free_port() {
  node --eval "
    const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
      process.stdout.write(String(server.address().port));
      server.close();
    });"
}

# Starts a cluster in the new directory $1 on a free loopback port, and exports DATABASE_URL.
start_cluster() {
  local data_directory=$1 port
  port=$(get_free_port)
  mkdir "$data_directory"
  if ((EUID == 0)); then chown postgres: "$data_directory"; fi
  run_unprivileged initdb --pgdata "$data_directory" --username postgres --auth trust \
    --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null
  run_unprivileged pg_ctl start --pgdata "$data_directory" --wait --log "$data_directory/server.log" \
    --options "-h 127.0.0.1 -p $port -k $data_directory -c max_connections=300"
  export DATABASE_URL="postgres://postgres@127.0.0.1:$port/dishwasher_ci"
}

stop_cluster() {
  local data_directory=$1
  if [[ -f "$data_directory/postmaster.pid" ]]; then
    run_unprivileged pg_ctl stop --pgdata "$data_directory" --mode immediate
  fi
}
