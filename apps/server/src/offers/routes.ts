import {
  createOfferSchema,
  offerMessageSchema,
  offerPageSchema,
} from '@counterfoil/domain/offers';
import {pageQuerySchema} from '@counterfoil/domain/paging';
import type {RoutePlugin} from '../context';
import {idParamsSchema} from '../http';
import {readPage} from '../http/readPage';
import {runPeriodically} from '../jobs/runPeriodically';
import {resumeDueOffers} from './jobs';
import {listOffers} from './offerRepository';
import {createOffer, getOffer, retryOffer, stopOffer} from './service';

const RESUME_INTERVAL_MS = 3000;

const offerKeySchema = offerMessageSchema.pick({id: true});

const offerByIdSchema = {
  params: idParamsSchema,
  response: {200: offerMessageSchema},
};

export const offerRoutes: RoutePlugin = async (app, {context}) => {
  runPeriodically(app, RESUME_INTERVAL_MS, () => resumeDueOffers(context));

  app.post(
    '/offers',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Send an offer by SMS to customers who opted in',
        body: createOfferSchema,
        response: {200: offerMessageSchema},
      },
    },
    ({actor, body}) => createOffer(context, actor, body),
  );

  app.get(
    '/offers',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'List offers, newest first',
        querystring: pageQuerySchema,
        response: {200: offerPageSchema},
      },
    },
    ({actor, query}) =>
      readPage(query.cursor, offerKeySchema, (lastKey, limit) =>
        listOffers(context.db, actor.storeId, lastKey?.id, limit),
      ),
  );

  app.get(
    '/offers/:id',
    {
      config: {access: 'owner'},
      schema: {
        summary: "Get an offer with each recipient's result",
        ...offerByIdSchema,
      },
    },
    ({actor: {storeId}, params}) =>
      getOffer(context.db, {storeId, offerId: params.id}),
  );

  app.post(
    '/offers/:id/retry',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Send an offer again to the recipients that failed',
        ...offerByIdSchema,
      },
    },
    ({actor: {storeId}, params}) =>
      retryOffer(context, {storeId, offerId: params.id}),
  );

  app.post(
    '/offers/:id/stop',
    {
      config: {access: 'owner'},
      schema: {
        summary: 'Skip the recipients of an offer that are still queued',
        ...offerByIdSchema,
      },
    },
    ({actor: {storeId}, params}) =>
      stopOffer(context.db, {storeId, offerId: params.id}),
  );
};
