import {unzipSync} from 'fflate';
import type {TestServer} from '../support/server';

const NOW = new Date().toISOString();
const SAMPLE_TEXTS = [
  '1',
  NOW,
  NOW.slice(0, 10),
  NOW.slice(0, 7),
  'INR',
  'sample@example.com',
];

type IdSource = (fieldName: string) => string;

function findSampleText({pattern = '', format}) {
  return format === 'email'
    ? SAMPLE_TEXTS.at(-1)
    : (SAMPLE_TEXTS.find(text => new RegExp(pattern).test(text)) ?? '1');
}

function hasUuidFormat(schema) {
  const inner = schema.anyOf?.[0] ?? schema.items;
  return inner ? hasUuidFormat(inner) : schema.format === 'uuid';
}

/**
 * Builds a value for a JSON schema. Optional fields are left out, unless they are ids.
 * A field that refuses the generic value declares its own with zod's `.meta({examples})`.
 */
function buildSample(schema, getId: IdSource, fieldName = '') {
  if (schema.examples) {
    return schema.examples[0];
  }
  const variant = (schema.anyOf ?? schema.oneOf)?.[0];
  if (variant) {
    return buildSample(variant, getId, fieldName);
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([name, property]) =>
              schema.required?.includes(name) || hasUuidFormat(property),
          )
          .map(([name, property]) => [
            name,
            buildSample(property, getId, name),
          ]),
      );
    case 'array':
      return [buildSample(schema.items ?? {}, getId, fieldName)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return (
        schema.const ?? schema.enum?.[0] ?? Math.max(schema.minimum ?? 1, 1)
      );
    default:
      return schema.format === 'uuid'
        ? getId(fieldName)
        : (schema.const ?? schema.enum?.[0] ?? findSampleText(schema));
  }
}

function toObjectSchema(parameters, location: string) {
  const matching = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(
      matching.map(({name, schema, example}) => [
        name,
        example ? {examples: [example]} : schema,
      ]),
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

/** getId receives the path parameter of /tax-rates/{id} under the name "tax-rateId". */
export function buildRequest({path, schemas}, getId: IdSource) {
  const [, entity] = /([\w-]+?)s?\/\{id\}/.exec(path) ?? [];
  return {
    params: buildSample(schemas.params, name =>
      getId(name === 'id' ? `${entity}Id` : name),
    ),
    query: buildSample(schemas.query, getId),
    body: schemas.body && buildSample(schemas.body, getId),
  };
}

function formatParameter(value) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
}

export function sendRequest(client, route, {params, query, body}) {
  const path = route.path.replace(/\{(.+?)\}/g, (_, name) =>
    formatParameter(params[name]),
  );
  const queryString = Object.entries(query)
    .map(([name, value]) => `${name}=${formatParameter(value)}`)
    .join('&');
  return client.request(route.method, `${path}?${queryString}`, body);
}

/** Returns a response body as searchable text, with the contents of a ZIP or XLSX file. */
export function getBodyText(body) {
  if (!Buffer.isBuffer(body)) {
    return JSON.stringify(body ?? '');
  }
  return body.toString('latin1', 0, 2) === 'PK'
    ? Buffer.concat(Object.values(unzipSync(body))).toString()
    : body.toString();
}
