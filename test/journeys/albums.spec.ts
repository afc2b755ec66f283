import { createSolidJpeg, sendPhoto } from '@alcove/dev/media/sendPhoto';
import { createPairedDevice } from '@alcove/dev/server/accounts';
import { buildCaptionChanges } from '@alcove/shared/photos/captions';
import { fetchAllPhotos } from '@alcove/shared/photos/photoSources';
import { readFile } from 'node:fs/promises';
import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { enableSwitches, openDeviceTab, pressButton, restartOffline } from '../support/phone';

const jpeg = await createSolidJpeg('teal');

/** Adds one photo for each caption, oldest first. */
async function createAlbum(owner, deviceId: string, captions: string[], name = 'Summer') {
  const albumId = await owner.createRecord('album', { name, deviceIds: [deviceId] });
  const photoIds = [];
  for (const caption of captions) {
    photoIds.push(await sendPhoto(owner, albumId, jpeg));
    if (caption) await owner.submitChanges(buildCaptionChanges(photoIds.at(-1), caption));
  }
  return { albumId, photoIds };
}

async function openAlbum(phone, name = 'Summer') {
  await openDeviceTab(phone, 'Hallway', 'Albums');
  await phone.getByRole('button', { name }).click();
  return phone;
}

async function addPhotos(phone, buffersByName: Record<string, Buffer>) {
  const fileChooser = phone.waitForEvent('filechooser');
  await pressButton(phone, 'Add photos');
  const files = Object.entries(buffersByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'image/jpeg',
  }));
  await (await fileChooser).setFiles(files);
}

test('acceptance 7: a caption is stored and shown on the photo, also on the frame', async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  const { wall, deviceId } = await openPairedWall(owner, 'frame');
  const { albumId } = await createAlbum(owner, deviceId, ['']);
  const phone = await openAlbum(await openPhone(owner.session));

  await pressButton(phone, 'Photo 1');
  await phone.getByLabel('Caption').fill('Beach day');
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Save');

  await expect(phone.getByRole('button', { name: 'Beach day' })).toHaveText('Beach day');
  await expect(wall.getByRole('figure')).toHaveText('Beach day');
  const photos = await fetchAllPhotos(owner.api, { type: 'album', id: albumId });
  expect(photos).toMatchObject([{ caption: 'Beach day' }]);
  await expectNoSeriousViolations(wall);
});

test('each frame shows the albums that are chosen for it', async ({
  owner,
  openPhone,
  openPairedWall,
}) => {
  const bedroom = await openPairedWall(owner, 'frame');
  await owner.submitChanges([
    { resource: 'device', id: bedroom.deviceId, action: 'update', fields: { name: 'Bedroom' } },
  ]);
  const hallway = await openPairedWall(owner, 'frame');
  await createAlbum(owner, hallway.deviceId, ['Beach day']);
  await createAlbum(owner, bedroom.deviceId, ['First snow'], 'Winter');
  await expect(bedroom.wall.getByRole('figure')).toHaveText('First snow');
  await expect(hallway.wall.getByRole('figure')).toHaveText('Beach day');

  const phone = await openAlbum(await openPhone(owner.session), 'Winter');
  await pressButton(phone, 'Edit album');
  await phone.getByRole('switch', { name: 'Hallway' }).click();
  await phone.getByRole('switch', { name: 'Bedroom' }).click();
  await expectNoSeriousViolations(phone);
  await pressButton(phone, 'Save');

  await expect(hallway.wall.getByRole('figure')).toHaveText('First snow');
  await expect(bedroom.wall.getByRole('figure')).toBeHidden();
});

test('the slideshow advances from its cache after a restart without a network', async ({
  owner,
  openPairedWall,
}) => {
  const { wall, deviceId } = await openPairedWall(owner, 'frame');
  await createAlbum(owner, deviceId, ['Older', 'Newer']);
  await owner.submitChanges([
    { resource: 'deviceSettings', id: deviceId, action: 'update', fields: { slideshowSec: 5 } },
  ]);
  await expect(wall.getByRole('img', { name: 'Newer' })).toBeVisible();
  await expect(wall.getByRole('img', { name: 'Older' })).toBeVisible();

  await wall.waitForFunction(() => navigator.serviceWorker.controller);
  await wall.context().setOffline(true);
  await wall.reload();

  await expect(wall.getByRole('img', { name: 'Newer' })).toBeVisible();
  await expect(wall.getByRole('img', { name: 'Older' })).toBeVisible();
});

test.describe('on the phone', () => {
  let frameId: string;
  test.beforeEach(async ({ server, owner }) => {
    frameId = (await createPairedDevice(server, owner, 'frame', 'Hallway')).id;
  });

  test('an album and its photos that are added offline are sent on reconnecting', async ({
    owner,
    openPhone,
  }) => {
    const phone = await openPhone(owner.session);
    await openDeviceTab(phone, 'Hallway', 'Albums');
    await phone.context().setOffline(true);

    await pressButton(phone, 'New album');
    await phone.getByLabel('Name').fill('Summer');
    await pressButton(phone, 'Save');
    await expectNoSeriousViolations(phone);
    await pressButton(phone, /^Summer/);
    await addPhotos(phone, { 'first.jpg': jpeg, 'second.jpg': jpeg });
    await expect(phone.getByText('2 photos will be sent once you’re online')).toBeVisible();
    await phone.context().setOffline(false);

    await expect(phone.getByRole('button', { name: /^Photo \d/ })).toHaveCount(2);
  });

  test('a file that is no photo stays with its reason, and the others are sent', async ({
    owner,
    openPhone,
  }) => {
    await createAlbum(owner, frameId, []);
    const phone = await openAlbum(await openPhone(owner.session));

    await addPhotos(phone, { 'notes.jpg': Buffer.from('Milk'), 'beach.jpg': jpeg });

    const failure = phone.getByRole('group', { name: 'notes.jpg' });
    await expect(failure).toContainText('isn’t a JPEG, PNG, WebP or HEIC photo');
    await expect(failure.getByRole('button', { name: 'Retry' })).toBeVisible();
    await expect(phone.getByRole('button', { name: 'Photo 1' })).toBeVisible();
    await expectNoSeriousViolations(phone);
  });

  test('deleting an album cancels its failed upload', async ({ owner, openPhone }) => {
    const { albumId } = await createAlbum(owner, frameId, []);
    const phone = await openAlbum(await openPhone(owner.session));
    await addPhotos(phone, { 'notes.jpg': Buffer.from('Milk') });
    await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();

    await owner.submitChanges([{ resource: 'album', id: albumId, action: 'delete' }]);

    await expect(phone.getByText('1 upload was cancelled')).toBeVisible();
  });

  test('a caption that is edited offline survives a restart', async ({ owner, openPhone }) => {
    const { albumId } = await createAlbum(owner, frameId, ['']);
    const phone = await openAlbum(await openPhone(owner.session));
    await pressButton(phone, 'Photo 1');

    await phone.context().setOffline(true);
    await phone.getByLabel('Caption').fill('Beach day');
    await pressButton(phone, 'Save');
    await expect(phone.getByRole('button', { name: 'Beach day' })).toBeVisible();
    await restartOffline(phone);
    await phone.context().setOffline(false);

    await expect
      .poll(() => fetchAllPhotos(owner.api, { type: 'album', id: albumId }))
      .toMatchObject([{ caption: 'Beach day' }]);
  });

  test('a deleted photo leaves the album', async ({ owner, openPhone }) => {
    await createAlbum(owner, frameId, ['Keep', 'Blurry']);
    const phone = await openAlbum(await openPhone(owner.session));
    phone.on('dialog', (dialog) => dialog.accept());

    await pressButton(phone, 'Blurry');
    await pressButton(phone, 'Delete photo');

    await expect(phone.getByRole('button', { name: /Keep|Blurry|^Photo/ })).toHaveText(['Keep']);
  });

  for (const buttonName of ['Add photos', 'Download all']) {
    test(`${buttonName} explains a denied photo permission`, async ({ owner, openPhone }) => {
      await createAlbum(owner, frameId, ['']);
      const phone = await openAlbum(await openPhone(owner.session));
      await enableSwitches(phone, ['photoPermissionDenied']);

      await pressButton(phone, buttonName);

      await expect(phone.getByRole('alert')).toContainText('needs access to your photos');
      await expect(phone.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    });
  }

  test('Download all skips a failure and reports the count', async ({ owner, openPhone }) => {
    const { photoIds } = await createAlbum(owner, frameId, ['', '', '']);
    const phone = await openAlbum(await openPhone(owner.session), 'All photos');
    await phone.route(`**/media/${photoIds[1]}/original.jpg`, (route) => route.abort());
    const download = phone.waitForEvent('download');

    await pressButton(phone, 'Download all');

    await expect(phone.getByRole('alert')).toContainText(
      'Saved 2 photos to your phone. 1 couldn’t be downloaded.',
    );
    expect(await readFile(await (await download).path())).toEqual(jpeg);
  });
});
