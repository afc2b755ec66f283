import { fetchAs, uploadPart } from '@alcove/dev/media/uploadMedia';
import { createOwner } from '@alcove/dev/server/accounts';
import { createSolidJpeg } from '@alcove/dev/media/sendPhoto';
import { buildUploadPath, UPLOAD_FIELD_NAME } from '@alcove/shared/contract/media';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { waitUntil } from '../../server/test/support/waitUntil';
import { startDeployment } from '../support/deployment';

const PART_BYTES = 200_000;

/** Sends the start of a multipart body and leaves the request open. */
function startUnfinishedPart(actor, query): Promise<Response> {
  const body = new PassThrough();
  body.write(
    `--boundary\r\nContent-Disposition: form-data; name="${UPLOAD_FIELD_NAME}"; filename="part"\r\n\r\n`,
  );
  body.write(randomBytes(PART_BYTES / 2));
  const headers = { 'content-type': 'multipart/form-data; boundary=boundary' };
  return fetchAs(actor, buildUploadPath(query), { method: 'POST', headers, body, duplex: 'half' });
}

test('an upload resumes from its last whole part after the server is killed mid-part', async (context) => {
  const {
    seeded: owner,
    settings,
    stopServer,
    restartServer,
  } = await startDeployment(context, (server) => createOwner(server));
  const albumId = await owner.createRecord('album', { name: 'Summer', deviceIds: [] });
  // Decoders ignore bytes after a JPEG's end marker.
  const file = new Blob([await createSolidJpeg('teal'), randomBytes(2 * PART_BYTES)]);
  const upload = {
    mediaId: randomUUID(),
    kind: 'photo',
    targetIds: [albumId],
    sizeBytes: file.size,
  };
  await uploadPart(owner, { ...upload, offset: 0 }, file.slice(0, PART_BYTES));

  const interruption = assert.rejects(
    startUnfinishedPart(owner, { ...upload, offset: PART_BYTES }),
  );
  await waitUntil(() =>
    readdirSync(settings.MEDIA_DIRECTORY, { recursive: true }).some((name) =>
      name.endsWith('.tmp'),
    ),
  );
  await stopServer('SIGKILL');
  await interruption;
  await restartServer();
  await uploadPart(owner, { ...upload, offset: PART_BYTES }, file.slice(PART_BYTES));

  const original = await fetchAs(owner, `/media/${upload.mediaId}/original.jpg`);
  assert.ok(
    Buffer.from(await original.arrayBuffer()).equals(Buffer.from(await file.arrayBuffer())),
  );
});
