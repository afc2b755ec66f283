import { S3 } from '@aws-sdk/client-s3';
import { execa } from 'execa';
import getPort from 'get-port';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '../../server/test/support/waitUntil';

const credentials = { accessKeyId: 'alcove-test', secretAccessKey: 'alcove-test-secret' };
const COMPONENTS = ['master', 'volume', 'filer', 's3'];

/** Starts SeaweedFS (`weed` on PATH) on loopback with an empty bucket, and returns its settings. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(tmpdir(), 'alcove-seaweedfs-'));
  const flags = {
    dir: directory,
    ip: '127.0.0.1',
    s3: true,
    's3.port.iceberg': 0,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 30,
  };
  for (const flag of COMPONENTS.flatMap((name) => [`${name}.port`, `${name}.port.grpc`])) {
    flags[flag] = await getPort({ host: '127.0.0.1' });
  }
  const subprocess = execa(
    'weed',
    ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)],
    {
      env: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
      reject: false,
    },
  );

  const endpoint = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const bucketCreation = waitUntil(
    () => client.createBucket({ Bucket: 'alcove' }).catch(() => false),
    90_000,
  );
  const exit = await Promise.race([subprocess, bucketCreation]);
  if (exit) throw new Error(`weed did not start: ${exit.message}`);

  return {
    settings: {
      S3_URL: endpoint,
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async close() {
      subprocess.kill('SIGKILL');
      await subprocess;
      await rm(directory, { recursive: true, force: true });
    },
  };
}
