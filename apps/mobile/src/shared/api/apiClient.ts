import { apiErrorBodySchema, SECOND_MS } from '@morocota/core';
import { create as createAxios, type AxiosRequestConfig } from 'axios';
import { createContext } from 'react';
import { z } from 'zod';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { SessionStore } from '../session';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The body of a 204 response. It does not match a captive portal's page. */
export const emptyBodySchema = z.literal('');

export interface ApiClient {
  /** Resolves to the validated body, or rejects with an `ApiError`. */
  sendRequest<Body>(
    request: Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'>,
    bodySchema: z.ZodType<Body>,
    onDateHeader?: (dateHeader: string) => void
  ): Promise<Body>;
}

export function createApiClient(baseUrl: string, sessionStore?: SessionStore): ApiClient {
  const httpClient = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Accept: 'application/json' },
    validateStatus: null,
  });

  return {
    async sendRequest(request, bodySchema, onDateHeader) {
      const token = sessionStore?.getState().token;
      const response = await httpClient
        .request({ ...request, headers: token ? { Authorization: `Bearer ${token}` } : {} })
        .catch((error: Error) => {
          throw new ApiError({
            code: 'network',
            message: `Request to ${request.url} failed: ${error.message}`,
          });
        });

      const body = response.status < 300 ? bodySchema.safeParse(response.data) : null;
      if (body?.success) {
        onDateHeader?.(String(response.headers.date));
        return body.data;
      }

      const errorBody = apiErrorBodySchema.safeParse(response.data).data;
      // The user can have signed in again while this request was pending.
      if (errorBody?.code === 'unauthorized' && token && token === sessionStore?.getState().token) {
        await sessionStore.getState().endSession();
      }
      throw new ApiError(
        errorBody ?? {
          code: 'network',
          message: `Unexpected body from ${request.url}, status=${response.status}`,
        }
      );
    },
  };
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
