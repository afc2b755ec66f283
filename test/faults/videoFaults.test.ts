import { generateClip } from '@alcove/dev/media/generateClip';
import { waitForPreparation } from '@alcove/dev/media/sendVideo';
import { uploadMedia } from '@alcove/dev/media/uploadMedia';
import { createOwner, createPairedDevice } from '@alcove/dev/server/accounts';
import { getVideoId } from '@alcove/shared/contract/videos';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { waitUntil } from '../../server/test/support/waitUntil';
import { startDeployment } from '../support/deployment';

// The timeout is far below the job's expiry, so only recovery at start-up can meet it.
test(
  'a server killed while preparing a video finishes it after a restart',
  { timeout: 180_000 },
  async (context) => {
    const clip = await generateClip({ durationSec: 20, outputArguments: '-c:v mpeg4 -an' });
    const deployment = await startDeployment(context, async (server) => {
      const owner = await createOwner(server);
      return { owner, frame: await createPairedDevice(server, owner, 'frame') };
    });
    const { owner, frame } = deployment.seeded;

    const { mediaId } = await uploadMedia(owner, 'video', [frame.id], clip);
    const workDirectory = join(tmpdir(), `alcove-video-${mediaId}`);
    await waitUntil(() => existsSync(workDirectory));
    await deployment.stopServer('SIGKILL');
    assert.ok(existsSync(workDirectory), 'the job was interrupted');
    await deployment.restartServer();

    assert.equal((await waitForPreparation(owner, getVideoId(mediaId, frame.id))).status, 'ready');
    assert.ok(!existsSync(workDirectory), 'the work directory was removed');
  },
);
