import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ServerClock } from '../src/frame/playback/ServerClock';

const WALL_CLOCK_ERROR_MS = 3_600_000;

function createClock(context) {
  context.mock.timers.enable({ apis: ['Date'], now: WALL_CLOCK_ERROR_MS });
  const clock = new ServerClock();
  clock.addSample(0);
  return clock;
}

test("a message's age does not depend on the wall's own clock", (context) => {
  const clock = createClock(context);
  context.mock.timers.tick(1200);
  assert.equal(clock.getAgeMs(1000), 200);
});

test('a heartbeat that was delayed with a command does not hide the delay', (context) => {
  const clock = createClock(context);
  context.mock.timers.tick(28_000);
  clock.addSample(15_000);
  assert.equal(clock.getAgeMs(16_000), 12_000);
});
