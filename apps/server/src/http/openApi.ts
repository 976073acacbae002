import {errorResponseSchema} from '@counterfoil/domain/schemas';
import type {FastifyDynamicSwaggerOptions} from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

/** Describes each route from its zod schemas, with its access rule as `x-access`. */
export const OPEN_API_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {title: 'Counterfoil API', version: '0.1.0'},
    components: {
      securitySchemes: {
        accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
      },
    },
  },
  transform(document) {
    const access = document.route.config?.access;
    const schema = {
      ...document.schema,
      // The access tests read this document, so no API route may be left out of it.
      hide: !access,
      'x-access': access,
      tags: [document.url.split('/')[1] || 'app'],
      security: access === 'public' ? [] : [{accessToken: []}],
      response: {
        ...(document.schema?.response as object | undefined),
        default: errorResponseSchema,
      },
    };
    return jsonSchemaTransform({...document, schema});
  },
};
