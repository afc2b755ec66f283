import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectCachedFiles } from '../src/frame/cache/selectCachedFiles';

test('earlier files take the capacity first, and smaller later ones fill the rest', () => {
  const files = [60, 50, 30, 20, 10].map((sizeBytes) => ({ sizeBytes }));
  assert.deepEqual(
    selectCachedFiles(files, 100).map(({ sizeBytes }) => sizeBytes),
    [60, 30, 10],
  );
});
