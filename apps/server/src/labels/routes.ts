import {labelRequestSchema} from '@counterfoil/domain/labels';
import type {RoutePlugin} from '../context';
import {sendPdf} from '../http/sendPdf';
import {createLabelPdf} from './service';

export const labelRoutes: RoutePlugin = async (app, {context}) => {
  app.post(
    '/labels/pdf',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Render barcode labels as a PDF',
        body: labelRequestSchema,
      },
    },
    async ({actor, body}, reply) =>
      sendPdf(
        reply,
        'labels.pdf',
        await createLabelPdf(context.db, actor.storeId, body),
      ),
  );
};
