#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL from Debian's `postgresql` package.
# It listens only on a socket in a private folder, so it needs no free port and no password.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: scripts/withPostgres.sh COMMAND [ARGUMENTS…]" >&2
  exit 2
fi
bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
if [ ! -x "$bin/initdb" ]; then
  echo "PostgreSQL is not installed. Install it with: apt-get install postgresql" >&2
  exit 1
fi

folder=$(mktemp -d /tmp/postgres.XXXXXX)
# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" -eq 0 ]; then
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
as_owner() { (cd "$folder" && "${owner[@]}" "$@" >/dev/null); }
stop() {
  [ ! -f "$folder/data/postmaster.pid" ] || as_owner "$bin/pg_ctl" stop -D data -m immediate || true
  rm -rf "$folder"
}
trap stop EXIT

as_owner "$bin/initdb" -D data -U postgres --auth=trust --encoding=UTF8 --locale=C --no-sync
if ! as_owner "$bin/pg_ctl" start -D data -l log -w -o "-k $folder -c listen_addresses= -c max_connections=300"; then
  cat "$folder/log" >&2
  exit 1
fi

PATH="$PATH:$bin" TEST_DATABASE_URL="postgres://postgres@localhost/postgres?host=$folder" "$@"
