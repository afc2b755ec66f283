import type { Endpoint } from '@alcove/shared/contract/endpoint';
import { errorBodySchema } from '@alcove/shared/contract/errors';
import {
  getResourceDefinition,
  RESOURCE_NAMES,
  type ResourceName,
} from '@alcove/shared/contract/resources';
import { FEATURE_TIERS } from '@alcove/shared/contract/tiers';
import { z } from 'zod';

type Direction = 'input' | 'output';

function toJsonSchema(schema: z.ZodType, io: Direction) {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function describeJsonContent(schema: z.ZodType, io: Direction) {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(schema: z.ZodObject | undefined, location: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeAccess({ roles, feature }: Endpoint): string | undefined {
  if (roles === 'public') return undefined;
  return `Roles: ${roles.join(', ')}.${feature ? ` Minimum tier: ${FEATURE_TIERS[feature]}.` : ''}`;
}

function describeRequestBody({ body, fileField }: Endpoint) {
  if (body) return { required: true, content: describeJsonContent(body, 'input') };
  if (!fileField) return undefined;
  const schema = toJsonSchema(z.object({ [fileField]: z.file() }), 'input');
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({ response, rawResponse }: Endpoint) {
  const description = 'Success';
  if (response) return { 200: { description, content: describeJsonContent(response, 'output') } };
  if (!rawResponse) return { 204: { description } };
  return { [rawResponse.status]: { description, content: { [rawResponse.contentType]: {} } } };
}

function describeOperation(endpoint: Endpoint) {
  const { summary, roles, params, query } = endpoint;
  return {
    summary,
    description: describeAccess(endpoint),
    security: roles === 'public' ? [] : [{ bearer: [] }],
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    requestBody: describeRequestBody(endpoint),
    responses: { ...describeSuccess(endpoint), default: { $ref: '#/components/responses/error' } },
  };
}

function describeResource(resource: ResourceName) {
  const { fields, serverFields } = getResourceDefinition(resource);
  const readOnlyEntries = Object.entries<z.ZodType>(serverFields?.shape ?? {}).map(
    ([name, schema]) => [name, schema.readonly()] as const,
  );
  return toJsonSchema(fields.extend(Object.fromEntries(readOnlyEntries)), 'input');
}

/** Describes `endpoints`, and the fields of each synced resource, from their zod schemas. */
export function buildOpenApiDocument(endpoints: readonly Endpoint[], serverUrl: string) {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Alcove', version: '1' },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        error: { description: 'Error', content: describeJsonContent(errorBodySchema, 'output') },
      },
      schemas: Object.fromEntries(RESOURCE_NAMES.map((name) => [name, describeResource(name)])),
    },
  };
}
