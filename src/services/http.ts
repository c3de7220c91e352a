import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { SECOND } from '../../domain/time';
import { type Failure, UNREACHABLE } from './failure';

export interface Credentials {
  serverUrl: string;
  token: string | null;
  teamId: string | null;
}

export type HttpRequest = AxiosRequestConfig & { url: string };

export const authHeaders = ({ token, teamId }: Credentials): Record<string, string> => ({
  ...(token && { Authorization: `Bearer ${token}` }),
  ...(teamId && { 'X-Team-Id': teamId }),
});

/** Every answer of ours carries this header. One without it came from a proxy or a Wi-Fi portal. */
const OUR_MARK = 'x-roadstead';

function toFailure(error: unknown): Failure {
  const response = isAxiosError<{ error?: Failure }>(error) ? error.response : undefined;
  if (response?.status === 413 && !response.data?.error) {
    return { status: 413, code: 'too_large', message: 'This is larger than the server accepts.' };
  }
  if (!response?.headers[OUR_MARK] || response.data?.error?.code === 'unavailable')
    return UNREACHABLE;
  const { status, data } = response;
  return {
    code: 'failed',
    message: `The server answered with error ${status}.`,
    ...data?.error,
    status,
  };
}

/** Rejects with a Failure. */
export async function callServer<Answer>(
  credentials: Credentials,
  request: HttpRequest,
): Promise<Answer> {
  const response = await axios
    .request<Answer>({
      baseURL: credentials.serverUrl,
      allowAbsoluteUrls: false,
      timeout: 12 * SECOND,
      ...request,
      headers: { ...request.headers, ...authHeaders(credentials) },
    })
    .catch(error => Promise.reject(toFailure(error)));
  if (!response.headers[OUR_MARK]) throw UNREACHABLE;
  return response.data;
}
