import assert from 'node:assert/strict';
import { resolveObjectURL } from 'node:buffer';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { VideoPlayback } from '../src/frame/playback/VideoPlayback';

class FakeVideoElement extends EventTarget {
  src = '';
  paused = true;
  currentTime = 0;
  videoWidth = 1920;
  ownerDocument = { hidden: false };
  playErrorNames: string[] = [];

  async play() {
    const errorName = this.playErrorNames.shift();
    if (errorName) throw new DOMException('play() was rejected', errorName);
    this.paused = false;
    this.dispatchEvent(new Event('playing'));
  }
  pause() {
    this.paused = true;
  }
  removeAttribute(name: string) {
    this[name] = '';
  }
  load() {}
}

async function startPlayback(context, elementFields = {}) {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const element = Object.assign(new FakeVideoElement(), elementFields);
  const statuses = [];
  const playback = new VideoPlayback({
    element,
    url: Promise.resolve(URL.createObjectURL(new Blob([]))),
    isMuted: false,
    onStatus: (status) => statuses.push(status),
  });
  playback.play();
  await flushPromises();

  function advanceSeconds(count: number) {
    for (let index = 0; index < count; index += 1) context.mock.timers.tick(1000);
  }
  return { element, playback, advanceSeconds, getStatus: () => statuses.at(-1) };
}

test('a video that stops advancing fails as stalled', async (context) => {
  const { advanceSeconds, getStatus } = await startPlayback(context);
  advanceSeconds(10);
  assert.deepEqual([getStatus().state, getStatus().failure], ['failed', 'stalled']);
});

test('short stalls do not add up', async (context) => {
  const { element, advanceSeconds, getStatus } = await startPlayback(context);
  advanceSeconds(8);
  element.currentTime = 1;
  advanceSeconds(8);
  assert.equal(getStatus().state, 'playing');
});

test('a paused video never stalls', async (context) => {
  const { playback, advanceSeconds, getStatus } = await startPlayback(context);
  playback.pause();
  advanceSeconds(60);
  assert.equal(getStatus().state, 'paused');
});

test('a rejected play() is tried again', async (context) => {
  const { advanceSeconds, getStatus } = await startPlayback(context, {
    playErrorNames: ['AbortError'],
  });
  advanceSeconds(1);
  assert.deepEqual([getStatus().state, getStatus().sound], ['playing', 'on']);
});

test('a video that the system paused starts again', async (context) => {
  const { element, advanceSeconds } = await startPlayback(context);
  element.pause();
  advanceSeconds(1);
  assert.equal(element.paused, false);
});

test('sound without a picture fails as undecodable', async (context) => {
  const { getStatus } = await startPlayback(context, { videoWidth: 0 });
  assert.equal(getStatus().failure, 'undecodable');
});

test('disposing releases the blob and the source', async (context) => {
  const { element, playback } = await startPlayback(context);
  const url = element.src;
  playback.dispose();
  assert.deepEqual([resolveObjectURL(url), element.src], [undefined, '']);
});
