import { Refusal, refusalSchema } from '@hlm/shared';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

/** No answer came, or the answer was not our server's, such as a rink's Wi-Fi sign-in page. */
export class Unreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('Can’t reach the server. Try again when you have a connection.', options);
  }
}

export const isRefusal = (error: unknown, status: number): error is Refusal =>
  error instanceof Refusal && error.status === status;

/** A refusal that sending again would not change. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);

export interface HttpOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** The server no longer accepts the current token. */
  onTokenRefused: () => void;
}

export interface Http extends HttpOptions {
  /** Resolves to the checked answer, or throws `Refusal` or `Unreachable`. */
  request<Answer extends z.ZodType>(
    answer: Answer,
    config: AxiosRequestConfig,
  ): Promise<z.output<Answer>>;
}

const bearer = (token: string | undefined) => token && `Bearer ${token}`;

export function createHttp(options: HttpOptions): Http {
  const client = axios.create({ baseURL: options.baseUrl, timeout: 20_000, validateStatus: null });
  client.interceptors.request.use((config) => {
    // `rewrite: false` lets sign-in calls opt out with a header of `false`.
    config.headers.setAuthorization(bearer(options.getToken()) ?? false, false);
    return config;
  });

  async function request<Answer extends z.ZodType>(answer: Answer, config: AxiosRequestConfig) {
    const response = await client.request(config).catch((cause: unknown) => {
      throw new Unreachable({ cause });
    });
    const parseOurs = <Schema extends z.ZodType>(schema: Schema) => {
      const { success, data, error } = schema.safeParse(response.data);
      if (!success) throw new Unreachable({ cause: error });
      return data;
    };
    if (response.status < 300) return parseOurs(answer);
    const { message, field } = parseOurs(refusalSchema);
    const sentToken = response.config.headers.Authorization;
    if (response.status === 401 && sentToken && sentToken === bearer(options.getToken()))
      options.onTokenRefused();
    throw new Refusal(response.status, message, field);
  }

  return { ...options, request };
}
