import { STATUS_CODES } from 'node:http';
import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorSchema } from './errors.js';
import type { Route } from './route.js';

function describeContent(
  jsonSchema: z.ZodType | undefined,
  mediaType?: string,
): ZodOpenApiContentObject | undefined {
  if (mediaType !== undefined) {
    return { [mediaType]: { schema: { type: 'string', format: 'binary' } } };
  }
  return jsonSchema && { 'application/json': { schema: jsonSchema } };
}

function describeOperation({ contract, isPublic }: Route): ZodOpenApiOperationObject {
  const { params, query, body } = contract.input;
  const requestContent = describeContent(body, contract.uploadType);
  return {
    summary: contract.summary,
    description: contract.role && `Requires the ${contract.role} role.`,
    security: isPublic ? [] : [{ session: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: requestContent && { required: true, content: requestContent },
    responses: {
      [contract.status]: {
        description: STATUS_CODES[contract.status],
        content: describeContent(contract.output, contract.downloadType),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.contract.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.contract.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Wellnear API', version: '1.0.0' },
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'Error', content: describeContent(errorSchema) } },
    },
    paths,
  });
}
