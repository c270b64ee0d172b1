/** What a cluster stands on, all on loopback: PostgreSQL, an S3 server and nginx. */
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa, type ResultPromise } from 'execa';
import getPort from 'get-port';
import { expect, onTestFinished } from 'vitest';
import { ROOT } from '../../build/folders';
import { scratchFolder } from '../../dev/scratch';

const freePort = () => getPort({ host: '127.0.0.1' });

function endWithTest(child: ResultPromise, folder: string, signal: NodeJS.Signals) {
  const ended = child.catch(() => undefined);
  onTestFinished(async () => {
    child.kill(signal);
    await ended;
    await rm(folder, { recursive: true });
  });
}

const untilOk = (url: string, request?: RequestInit) =>
  expect
    .poll(async () => (await fetch(url, request)).ok, { timeout: 60_000, interval: 200 })
    .toBe(true);

/** A PostgreSQL of the test's own, so that it can be crashed. */
export async function startPostgres() {
  const version = Math.max(...(await readdir('/usr/lib/postgresql')).map(Number));
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const run = execa({
    cwd: '/',
    env: { PATH: `/usr/lib/postgresql/${version}/bin:${process.env.PATH}` },
  });
  const { stdout: folder } = await run`${asOwner} mktemp -d`;
  const port = await freePort();
  const options = [
    '-D',
    folder,
    '-l',
    join(folder, 'log'),
    '-o',
    `-h 127.0.0.1 -p ${port} -k ${folder}`,
  ];
  const control = (verb: string) => run`${asOwner} pg_ctl ${verb} -m immediate ${options}`;

  await run`${asOwner} initdb -D ${folder} -U postgres -A trust -E UTF8 --locale C.UTF-8 --no-sync`;
  await control('start');
  onTestFinished(() => control('stop').then(() => rm(folder, { recursive: true })));
  return {
    crashAndRestart: () => control('restart'),
    async createDatabase(name: string) {
      await run`createdb -h 127.0.0.1 -p ${port} -U postgres ${name}`;
      return `postgres://postgres@127.0.0.1:${port}/${name}`;
    },
  };
}

export async function startS3() {
  const folder = await scratchFolder();
  const ports: Record<string, number> = { 's3.port.iceberg': 0 };
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const flags = Object.entries(ports).map(([name, port]) => `-${name}=${port}`);
  const keys = { AWS_ACCESS_KEY_ID: 'intray', AWS_SECRET_ACCESS_KEY: 'for-testing' };
  const weed = execa({
    env: keys,
    cwd: folder,
    stdio: 'ignore',
  })`weed server -s3 -dir=${folder} -ip=127.0.0.1
    -ip.bind=127.0.0.1 -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.max=50 ${flags}`;
  endWithTest(weed, folder, 'SIGKILL');
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  await untilOk(`${endpoint}/status`);

  return async function createBucket(name: string) {
    const login = `access_key_id=${keys.AWS_ACCESS_KEY_ID},secret_access_key=${keys.AWS_SECRET_ACCESS_KEY}`;
    const forRclone = `:s3,provider=SeaweedFS,endpoint='${endpoint}',${login}:${name}`;
    await execa({ env: { AWS_CA_BUNDLE: undefined } })`rclone mkdir ${forRclone}`;
    return {
      forRclone,
      settings: { ...keys, AWS_REGION: 'us-east-1', S3_ENDPOINT: endpoint, S3_BUCKET: name },
    };
  };
}

/** nginx with the documented configuration, on other ports and without TLS. */
export async function startNginx(port: number, upstreamPorts: number[]) {
  const folder = await scratchFolder();
  const site = (await readFile(join(ROOT, 'docs/operations/nginx.conf'), 'utf8'))
    .replace(/:300(\d)/g, (_, place) => `:${upstreamPorts[place - 1]}`)
    .replace('443 ssl', `127.0.0.1:${port}`)
    .replace(/ssl_certificate.*/g, '');
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  const whole = `daemon off; pid nginx.pid; error_log stderr crit; events {} http { access_log off; ${paths.join(' ')}\n${site} }`;
  await writeFile(join(folder, 'nginx.conf'), whole);
  endWithTest(
    execa({ stderr: 'inherit' })`/usr/sbin/nginx -p ${folder} -c nginx.conf`,
    folder,
    'SIGTERM',
  );
  await untilOk(`http://127.0.0.1:${port}/readyz`);
}
