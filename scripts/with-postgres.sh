#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL, from Debian's package.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
folder=$(mktemp -d)
port=$(node -e 'const s = require("net").createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
postgres() { (cd "$folder" && "${owner[@]}" "$bin/$1" -D "$folder/data" "${@:2}" >/dev/null); }

trap 'postgres pg_ctl -m immediate stop || true; rm -rf "$folder"' EXIT
postgres initdb --username=postgres --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync
postgres pg_ctl --wait --log="$folder/log" -o "-h 127.0.0.1 -p $port -k $folder -c max_connections=300" start

# For the trial that restarts it.
export TEST_PG_CTL="cd '$folder' && ${owner[*]} '$bin/pg_ctl' -D '$folder/data' --wait --log='$folder/log'"
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
