import axios from 'axios';
import type {AxiosInstance} from 'axios';
import NativeAppSupport from './specs/NativeAppSupport';

/** Returns `null` when the build's `DHAKIR_API_BASE_URL` is empty. */
export function createHttpClient(): AxiosInstance | null {
  const baseURL = NativeAppSupport.getApiBaseUrl();
  return baseURL === '' ? null : axios.create({baseURL});
}
