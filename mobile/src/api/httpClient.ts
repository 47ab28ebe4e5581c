import { SECOND_MS } from '@nabura/domain/time';
import axios from 'axios';
import type { AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Sets no default content type, which would make axios serialise `FormData` as JSON. */
export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
