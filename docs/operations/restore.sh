#!/bin/sh
# restore.sh FOLDER, with DATABASE_URL set to an empty database, and FILES as for backup.sh.
set -eu
umask 077

rclone copy "$1/files" "$FILES"
pg_restore --no-owner --single-transaction --dbname="$DATABASE_URL" "$1/database.dump"
