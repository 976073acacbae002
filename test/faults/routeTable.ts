import type {TestServer} from '../support/server';

const TEXT_BY_FORMAT = {
  date: new Date().toISOString().slice(0, 10),
  'date-time': new Date().toISOString(),
  email: 'sample@example.com',
};

/** Builds a value for a JSON schema. Every uuid in it is id. Optional fields are left out, unless they are ids. */
export function buildSample(schema, id: string) {
  const variant = (schema.anyOf ?? schema.oneOf)?.[0];
  if (variant) {
    return buildSample(variant, id);
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([name]) => schema.required?.includes(name) || /Ids?$/.test(name),
          )
          .map(([name, property]) => [name, buildSample(property, id)]),
      );
    case 'array':
      return [buildSample(schema.items ?? {}, id)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return (
        schema.const ?? schema.enum?.[0] ?? Math.max(schema.minimum ?? 1, 1)
      );
    default:
      return (
        schema.const ??
        schema.enum?.[0] ??
        {...TEXT_BY_FORMAT, uuid: id}[schema.format] ??
        '1'
      );
  }
}

function toObjectSchema(parameters, location: string) {
  const matching = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(
      matching.map(({name, schema}) => [name, schema]),
    ),
    required: matching.filter(({required}) => required).map(({name}) => name),
  };
}

/** Lists every API route of the server, from its OpenAPI document. */
export function listRoutes(server: TestServer) {
  return Object.entries(server.app.swagger().paths).flatMap(
    ([path, operations]) =>
      Object.entries(operations).map(
        ([method, {parameters = [], requestBody, ...operation}]) => ({
          title: `${method.toUpperCase()} ${path}`,
          method: method.toUpperCase(),
          path,
          access: operation['x-access'],
          schemas: {
            params: toObjectSchema(parameters, 'path'),
            query: toObjectSchema(parameters, 'query'),
            body: requestBody?.content['application/json']?.schema,
          },
        }),
      ),
  );
}

export function buildRequest({schemas}, id: string) {
  return {
    params: buildSample(schemas.params, id),
    query: buildSample(schemas.query, id),
    body: schemas.body && buildSample(schemas.body, id),
  };
}

export function sendRequest(client, route, {params, query, body}) {
  const path = route.path.replace(/\{(.+?)\}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.request(
    route.method,
    `${path}?${new URLSearchParams(query)}`,
    body,
  );
}
