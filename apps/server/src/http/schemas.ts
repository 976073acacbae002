import {idSchema} from '@counterfoil/domain/validation';
import {z} from 'zod';

export const idParamsSchema = z.object({id: idSchema});

/** The response schema of a route that answers 204. */
export const NO_CONTENT = {204: z.undefined().describe('No content')};
