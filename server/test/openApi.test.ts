import { pairDeviceEndpoint } from '@alcove/shared/contract/devices';
import { getMediaFileEndpoint, uploadMediaEndpoint } from '@alcove/shared/contract/media';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildOpenApiDocument } from '../src/services/openApi/openApiDocument';

const endpoints = [pairDeviceEndpoint, uploadMediaEndpoint, getMediaFileEndpoint];
const { paths, components } = buildOpenApiDocument(endpoints, 'https://alcove.example');

test('a JSON body lists its required fields', () => {
  const { schema } = paths['/devices/pair'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['code']);
});

test('an upload is described as multipart', () => {
  const { schema } = paths['/media/upload'].post.requestBody.content['multipart/form-data'];
  assert.deepEqual(schema.required, ['file']);
});

test('a download is described by its raw response', () => {
  assert.deepEqual(Object.keys(paths['/media/{id}/{fileName}'].get.responses), ['200', 'default']);
});

test("a resource's server fields are read-only", () => {
  assert.equal(components.schemas.device.properties.online.readOnly, true);
});
