import { getOpenApiEndpoint } from '@alcove/shared/contract/openApi';
import { buildOpenApiDocument } from '../services/openApi/openApiDocument';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createOpenApiRoute({ config }: Services, routes: readonly Route[]): Route {
  const endpoints = [...routes.map(({ endpoint }) => endpoint), getOpenApiEndpoint];
  let document: ReturnType<typeof buildOpenApiDocument> | undefined;
  return defineRoute(getOpenApiEndpoint, () => {
    document ??= buildOpenApiDocument(endpoints, config.PUBLIC_URL);
    return document;
  });
}
