import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import type {ThunkContext} from '../store/types';
import {toApiError, type ApiError} from './errors';

/** A query that provides this tag is fetched again whenever the store's data changes. */
export const LIVE_TAG = 'Live';

export interface RequestArgs extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'headers' | 'timeout'
> {
  url: string;
}

interface EndpointOptions {
  /** Makes a mutation resolve only after the sync that brings its change to the device. */
  awaitsSync?: boolean;
}

const axiosBaseQuery: BaseQueryFn<
  RequestArgs,
  unknown,
  ApiError,
  EndpointOptions
> = async (args, {extra, signal, type}, options) => {
  const {http, syncLoop} = extra as ThunkContext;
  try {
    const {data} = await http.request({...args, signal});
    if (options?.awaitsSync) {
      await syncLoop.runSync();
    } else if (type === 'mutation') {
      syncLoop.requestSync();
    }
    return {data};
  } catch (error) {
    return {error: toApiError(error)};
  }
};

/** The base API. Each feature adds its routes with injectEndpoints. */
export const api = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: [LIVE_TAG],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type ApiState = ReturnType<typeof api.reducer>;
