import {inviteMemberSchema, memberSchema} from '@counterfoil/domain/schemas';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {createRateLimit, HttpError, idParamsSchema, NO_CONTENT} from '../http';
import {requireActor} from '../http/access';
import {listActiveMembers} from './repository';
import {inviteMember, removeMember} from './service';

const MAX_INVITATIONS_PER_HOUR = 100;

export const memberRoutes: RoutePlugin = async (app, {context}) => {
  const invitationLimit = createRateLimit(context, {
    name: 'invitationsPerStore',
    limit: MAX_INVITATIONS_PER_HOUR,
    windowSeconds: 3600,
  });

  app.get(
    '/members',
    {
      config: {access: 'reporting'},
      schema: {
        summary: 'List the active members',
        response: {200: z.object({rows: z.array(memberSchema)})},
      },
    },
    async ({actor}) => ({
      rows: await listActiveMembers(context.db, actor.storeId),
    }),
  );

  app.post(
    '/members',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Invite a member, or change the role of one',
        body: inviteMemberSchema,
        response: {200: memberSchema},
      },
    },
    async ({actor, body}) => {
      if (!(await invitationLimit.tryConsume(actor.storeId))) {
        throw new HttpError(
          429,
          'RATE_LIMITED',
          `a store may send ${MAX_INVITATIONS_PER_HOUR} invitations per hour`,
        );
      }
      return writeToStore(context, actor, transaction =>
        inviteMember(context, transaction, body),
      );
    },
  );

  app.delete(
    '/members/:id',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Remove a member',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({actor, params}, reply) => {
      await writeToStore(context, actor, transaction =>
        removeMember(transaction, params.id),
      );
      return reply.status(204).send();
    },
  );

  app.delete(
    '/membership',
    {
      // "member" would refuse an accountant, who may call only GET routes.
      config: {access: 'user'},
      schema: {summary: 'Leave the store', response: NO_CONTENT},
    },
    async (request, reply) => {
      const actor = requireActor(request);
      await writeToStore(context, actor, transaction =>
        removeMember(transaction, actor.id),
      );
      return reply.status(204).send();
    },
  );
};
