import {INSTALLATION_ID_HEADER} from '@counterfoil/domain/schemas';
import {
  getAdapter,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import type {Authenticator} from './Authenticator';
import {createHttp, type HttpServices} from './createHttp';

/** Returns an axios instance that sends the access token, and repeats a request once after a 401. */
export function createAuthorizedHttp(
  services: HttpServices,
  authenticator: Authenticator,
  getInstallationId: () => string | null,
): AxiosInstance {
  const http = createHttp(services);
  const sendRequest = getAdapter(http.defaults.adapter);

  http.defaults.adapter = async config => {
    // One member's request must never carry the next member's token, nor its response reach them.
    const assertSameSession = authenticator.captureSession();
    const sendWithToken = (accessToken: string): Promise<AxiosResponse> => {
      assertSameSession();
      config.headers.set({
        Authorization: `Bearer ${accessToken}`,
        [INSTALLATION_ID_HEADER]: getInstallationId(),
      });
      return sendRequest(config).finally(assertSameSession);
    };
    const accessToken = await authenticator.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) {
        throw error;
      }
      return sendWithToken(await authenticator.getAccessToken(accessToken));
    }
  };
  http.interceptors.response.use(undefined, async error => {
    await authenticator.detectRemovedMember(error);
    throw error;
  });
  return http;
}
