#!/bin/sh
# backup.sh FOLDER, with DATABASE_URL set, and FILES as rclone names the folder or the bucket.
set -eu
umask 077
mkdir -p "$1/files"

# The first copy keeps files that are removed during the dump, the second those that arrive.
rclone copy "$FILES" "$1/files"
pg_dump --format=custom --file="$1/database.dump" "$DATABASE_URL"
rclone copy "$FILES" "$1/files"
