import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { ApiError, ServiceError } from './errors';
import { problemSchema } from './replySchemas';
import type { ContentRange } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Reply = AxiosResponse<ArrayBuffer>;

export interface HttpClient {
  requestJson<Value>(
    method: Method,
    url: string,
    schema: z.ZodType<Value>,
    config?: AxiosRequestConfig,
  ): Promise<Value>;
  /** For a reply without a body, whose exact status is all that tells it from a portal's page. */
  requestStatus(
    method: Method,
    url: string,
    expectedStatus: number,
    config?: AxiosRequestConfig,
  ): Promise<void>;
  requestRange(url: string, offset: number, config: AxiosRequestConfig): Promise<ContentRange>;
}

/** Returns undefined for a body that is not JSON, which every reply schema rejects. */
function parseBody({ data }: Reply): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

/** A reply outside the contract comes from a captive portal or a proxy, so it proves nothing. */
function createForeignReplyError({ config, status }: Reply, cause?: unknown): ServiceError {
  const isGatewayFailure = status >= 500 && status !== 511;
  return new ServiceError(
    isGatewayFailure ? 'server_unavailable' : 'network_unavailable',
    `${config.method?.toUpperCase()} ${config.url}: status ${status} is not a Roadseal reply`,
    { cause },
  );
}

export function createHttpClient(defaults: AxiosRequestConfig): HttpClient {
  const client = create({
    // The XHR adapter would base64-encode each block in JavaScript.
    adapter: 'fetch',
    // A download's refusal is JSON, so the body is decoded only once the status is known.
    responseType: 'arraybuffer',
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    ...defaults,
  });

  async function send(method: Method, url: string, config?: AxiosRequestConfig): Promise<Reply> {
    const reply = await client
      .request<ArrayBuffer, Reply>({ ...config, method, url })
      .catch((error: unknown) => {
        // An axios error holds the token and the password, so it is not passed on as the cause.
        const code = defaults.signal?.aborted ? 'cancelled' : 'network_unavailable';
        throw new ServiceError(code, `${method} ${url}: ${String(error)}`);
      });
    if (reply.status < 300) return reply;
    const problem = problemSchema.safeParse(parseBody(reply));
    throw problem.success ? new ApiError(problem.data) : createForeignReplyError(reply);
  }

  return {
    async requestJson(method, url, schema, config) {
      const reply = await send(method, url, config);
      const result = schema.safeParse(parseBody(reply));
      if (!result.success) throw createForeignReplyError(reply, result.error);
      return result.data;
    },

    async requestStatus(method, url, expectedStatus, config) {
      const reply = await send(method, url, config);
      if (reply.status !== expectedStatus) throw createForeignReplyError(reply);
    },

    async requestRange(url, offset, config) {
      const reply = await send('GET', url, config);
      const [, first, last, total] =
        CONTENT_RANGE_PATTERN.exec(String(reply.headers['content-range'])) ?? [];
      // On Android, a dropped connection yields a truncated body instead of an error.
      const bytes = new Uint8Array(reply.data);
      const isExpectedRange =
        Number(first) === offset && Number(last) + 1 === offset + bytes.length;
      if (reply.status !== 206 || !isExpectedRange) throw createForeignReplyError(reply);
      return { bytes, totalBytes: Number(total) };
    },
  };
}
