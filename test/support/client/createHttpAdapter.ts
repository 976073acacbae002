import {URL} from 'node:url';
import axios, {AxiosError} from 'axios';

/**
 * Returns an axios adapter that calls handleRequest({method, url, headers, text}) in process.
 * It resolves to {status, text, headers?}, or to null for a network failure.
 */
export function createHttpAdapter(handleRequest) {
  return async config => {
    const result = await handleRequest({
      method: config.method.toUpperCase(),
      url: new URL(axios.getUri(config)),
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON()).map(([name, value]) => [
          name.toLowerCase(),
          value,
        ]),
      ),
      text: config.data,
    });
    if (!result) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const {status, text, headers = {}} = result;
    const response = {status, statusText: '', data: text, headers, config};
    if (status >= 400) {
      const message = `Request failed with status code ${status}`;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
    return response;
  };
}
