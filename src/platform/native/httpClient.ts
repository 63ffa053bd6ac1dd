import axios from 'axios';
import type {AxiosInstance} from 'axios';
import NativeAppSupport from './specs/NativeAppSupport';

const REQUEST_TIMEOUT_MS = 30_000;

/** Returns `null` when the build's `DHAKIR_API_BASE_URL` is empty. */
export function createHttpClient(): AxiosInstance | null {
  const baseURL = NativeAppSupport.getApiBaseUrl();
  return baseURL === ''
    ? null
    : axios.create({baseURL, timeout: REQUEST_TIMEOUT_MS});
}
