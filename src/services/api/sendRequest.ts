import type {AxiosInstance} from 'axios';
import {PROTOCOL_VERSION} from '../../model/sync/records';
import type {Clock} from '../../platform/clock';
import {ApiError, TimeoutError} from './apiError';
import type {paths} from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'get' | 'post' | 'delete';
  url: keyof paths;
  accessToken?: string;
  params?: object;
  data?: object;
}

/** Returns the response's body. Its errors hold no token and no record. */
export async function sendRequest(
  httpClient: AxiosInstance,
  clock: Clock,
  {accessToken, ...request}: ApiRequest,
): Promise<unknown> {
  const description = `${request.method.toUpperCase()} ${request.url}`;
  const sentAt = clock.now();
  const controller = new AbortController();
  const cancelTimeout = clock.startTimer(
    () => controller.abort(),
    REQUEST_TIMEOUT_MS,
  );
  const {status, data, headers} = await httpClient
    .request<unknown>({
      ...request,
      headers: {
        'Dhakir-Protocol-Version': PROTOCOL_VERSION,
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
      },
      signal: controller.signal,
      validateStatus: () => true,
    })
    .catch(() => {
      throw controller.signal.aborted
        ? new TimeoutError(`${description} timed out.`, null, sentAt)
        : new ApiError(`${description} got no response.`, null, sentAt);
    })
    .finally(cancelTimeout);
  if (status >= 300) {
    const retryAfterMs = (Number(headers['retry-after']) || 0) * 1000;
    const message = `${description} responded with status ${status}.`;
    throw new ApiError(message, status, sentAt, data, retryAfterMs);
  }
  return data;
}
