import { API_PREFIX, PRODUCT_NAME } from '@opinion-spectrum/contract';

import type { App } from '../http/endpoint';

export function openApiRoute(app: App): void {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  let document: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, (c) => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: PRODUCT_NAME, version: '1' },
      servers: [{ url: API_PREFIX }],
    });
    return c.json(document);
  });
}
