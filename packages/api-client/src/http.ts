import { Refusal, refusalSchema, SERVER_TIME_HEADER } from '@hlm/shared';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { AppOutdated, Unreachable } from './errors';

export interface HttpOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** The server no longer accepts the current token. */
  onTokenRefused: () => void;
  /** How long a request may go without a byte moving. */
  stallMs?: number;
}

export interface RequestConfig extends AxiosRequestConfig {
  onServerTime?: (serverMs: number) => void;
}

export interface Http extends HttpOptions {
  /** Resolves to the checked answer, or throws `Refusal`, `Unreachable` or `AppOutdated`. */
  request<Answer extends z.ZodType>(
    answer: Answer,
    config: RequestConfig,
  ): Promise<z.output<Answer>>;
}

const bearer = (token: string | undefined) => token && `Bearer ${token}`;

export function createHttp(options: HttpOptions): Http {
  const client = axios.create({ baseURL: options.baseUrl, validateStatus: null });
  client.interceptors.request.use((config) => {
    // `rewrite: false` lets sign-in calls opt out with a header of `false`.
    config.headers.setAuthorization(bearer(options.getToken()) ?? false, false);
    return config;
  });

  /** A slow transfer may take as long as it needs. Only one that has stalled is given up. */
  async function transfer(config: AxiosRequestConfig) {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isOver = false;
    const expectProgress = () => {
      clearTimeout(timer);
      if (!isOver) timer = setTimeout(() => controller.abort(), options.stallMs ?? 20_000);
    };
    expectProgress();
    try {
      return await client.request<unknown>({
        ...config,
        signal: controller.signal,
        onUploadProgress: expectProgress,
        onDownloadProgress: expectProgress,
      });
    } catch (cause) {
      throw isAxiosError(cause) ? new Unreachable({ cause }) : cause;
    } finally {
      isOver = true;
      clearTimeout(timer);
    }
  }

  async function request<Answer extends z.ZodType>(
    answer: Answer,
    { onServerTime, ...config }: RequestConfig,
  ) {
    const response = await transfer(config);
    const serverMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (serverMs) onServerTime?.(serverMs);
    if (response.status < 300 && typeof response.data === 'object') {
      const { success, data, error } = answer.safeParse(response.data);
      if (!success) throw new AppOutdated({ cause: error });
      return data;
    }
    const refusal = refusalSchema.safeParse(response.data);
    if (!refusal.success) throw new Unreachable({ cause: refusal.error });
    const { message, field } = refusal.data;
    const sentToken = response.config.headers.Authorization;
    if (response.status === 401 && sentToken && sentToken === bearer(options.getToken()))
      options.onTokenRefused();
    throw new Refusal(response.status, message, field);
  }

  return { ...options, request };
}
