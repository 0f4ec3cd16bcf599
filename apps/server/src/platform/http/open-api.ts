import { toJsonSchema } from '@valibot/to-json-schema';
import { ErrorBodySchema, type Route } from '@weather/core';
import type * as v from 'valibot';

// Checks and transforms have no JSON Schema, so what is described is the shape on the wire.
function describe(schema: v.GenericSchema) {
  const { $schema, ...shape } = toJsonSchema(schema, { typeMode: 'input', errorMode: 'ignore' });
  return shape;
}

const json = (schema: v.GenericSchema) => ({ 'application/json': { schema: describe(schema) } });

function parameters(schema: v.GenericSchema | undefined, where: 'path' | 'query') {
  const { properties = {}, required = [] } = schema ? describe(schema) : {};
  return Object.entries(properties).map(([name, shape]) => ({
    name,
    in: where,
    required: required.includes(name),
    schema: shape,
  }));
}

export function openApiDocument(routes: Record<string, Route>, publicUrl: string) {
  const paths: Record<string, object> = {};
  for (const [operationId, route] of Object.entries(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: {
        operationId,
        summary: route.summary,
        security: route.access === 'anonymous' ? [] : [{ token: [] }],
        parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
        requestBody: route.body && { required: true, content: json(route.body) },
        responses: {
          '2XX': { description: 'Success', content: route.response && json(route.response) },
          default: { description: 'A refusal or a failure', content: json(ErrorBodySchema) },
        },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Weather Forecast Chatbot', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  };
}
