import type {
  SmsResult,
  SmsSettings,
  UpdateSmsSettingsRequest,
} from '@counterfoil/domain/sms';
import {api} from '../../services';

export const smsApi = api
  .enhanceEndpoints({addTagTypes: ['SmsSettings']})
  .injectEndpoints({
    endpoints: build => ({
      getSmsSettings: build.query<SmsSettings, void>({
        query: () => ({url: '/sms-settings'}),
        providesTags: ['SmsSettings'],
        // A form takes its initial values from the result, so it must not be stale.
        keepUnusedDataFor: 0,
      }),
      updateSmsSettings: build.mutation<SmsSettings, UpdateSmsSettingsRequest>({
        query: data => ({url: '/sms-settings', method: 'PUT', data}),
        invalidatesTags: ['SmsSettings'],
      }),
      sendDuesReminder: build.mutation<SmsResult, string>({
        query: customerId => ({
          url: `/customers/${customerId}/reminder`,
          method: 'POST',
          data: {},
        }),
      }),
    }),
  });

export const {useGetSmsSettingsQuery} = smsApi;
