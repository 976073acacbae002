import type {DateRange} from '@counterfoil/domain/dates';
import {idSchema} from '@counterfoil/domain/validation';
import * as z from 'zod';

export const idParamsSchema = z.object({id: idSchema});

/** The response schema of a route that answers 204. */
export const NO_CONTENT = {204: z.undefined().describe('No content')};

export const hasOrderedDates = z.refine<Partial<DateRange>>(
  ({from, to}) => !from || !to || from <= to,
  {path: ['from'], message: 'must not be after "to"'},
);
