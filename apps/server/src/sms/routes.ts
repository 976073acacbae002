import {
  smsResultSchema,
  smsSettingsSchema,
  updateSmsSettingsSchema,
} from '@counterfoil/domain/sms';
import {idSchema} from '@counterfoil/domain/validation';
import * as z from 'zod';
import type {RoutePlugin} from '../context';
import {writeToStore} from '../database';
import {idParamsSchema} from '../http';
import {sendBillSms, sendDuesReminder} from './customerMessages';
import {getSmsSettings, updateDltSettings} from './smsSettings';

export const smsRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/bills/:id/sms',
    {
      config: {access: 'billing'},
      schema: {
        summary: 'Send a bill by SMS once, or again with a new resendId',
        params: idParamsSchema,
        querystring: z.object({resendId: idSchema.optional()}),
        response: {200: smsResultSchema.pick({smsState: true})},
      },
    },
    ({actor: {storeId}, params, query}) =>
      sendBillSms(context, {storeId, billId: params.id, ...query}),
  );

  app.post(
    '/customers/:id/reminder',
    {
      config: {access: 'billing'},
      schema: {
        summary: 'Send a dues reminder by SMS, at most once a day',
        params: idParamsSchema,
        response: {200: smsResultSchema},
      },
    },
    ({actor, params}) => sendDuesReminder(context, actor.storeId, params.id),
  );

  app.get(
    '/sms-settings',
    {
      config: {access: 'owner'},
      schema: {
        summary: "Get the store's DLT settings, SMS limits and usage",
        response: {200: smsSettingsSchema},
      },
    },
    ({actor}) => getSmsSettings(context, actor.storeId),
  );

  app.put(
    '/sms-settings',
    {
      config: {access: 'owner'},
      schema: {
        summary: "Replace or remove the store's DLT settings",
        body: updateSmsSettingsSchema,
        response: {200: smsSettingsSchema},
      },
    },
    async ({actor, body}) => {
      await writeToStore(context, actor, transaction =>
        updateDltSettings(transaction, body.dlt),
      );
      return getSmsSettings(context, actor.storeId);
    },
  );
};
