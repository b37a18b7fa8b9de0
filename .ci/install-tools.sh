# shellcheck shell=bash
# Sourced by .ci/run.

readonly NODE_MAJOR_VERSION=24

# Puts Node on PATH, from conda-forge, unless the required major version is already there.
install_node() {
  if [[ "$(node --version 2>/dev/null)" == "v$NODE_MAJOR_VERSION".* ]]; then return; fi
  local prefix="${XDG_CACHE_HOME:-$HOME/.cache}/dishwasher-ci/node-$NODE_MAJOR_VERSION"
  if [[ ! -x "$prefix/bin/node" ]]; then
    micromamba create --yes --quiet --prefix "$prefix" --override-channels --channel conda-forge \
      "nodejs=$NODE_MAJOR_VERSION"
  fi
  PATH="$prefix/bin:$PATH"
}

# Prints the bin directory of the newest installed PostgreSQL server, or nothing.
get_postgresql_bin_directory() {
  { compgen -G '/usr/lib/postgresql/*/bin/initdb' || true; } | sort --version-sort | tail -n 1 | xargs -r dirname
}

install_debian_packages() {
  local packages=()
  if [[ -z "$(get_postgresql_bin_directory)" ]]; then packages+=(postgresql); fi
  if ! command -v chromium >/dev/null; then packages+=(chromium); fi
  if ((${#packages[@]} == 0)); then return; fi
  apt-get update
  DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends "${packages[@]}"
}
