import { once } from 'node:events';
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

export type Fault =
  /** Answers in place of the server. */
  | { type: 'reply'; status: number; contentType: string; body: string }
  /** Forwards `fraction` of the request's body, calls `onCut`, and drops both connections. */
  | { type: 'cut_request'; fraction: number; onCut?: () => void }
  /** Lets the server handle the request, and drops the connection instead of its reply. */
  | { type: 'drop_reply' };

export const BLOCK_REQUEST_PATTERN = /^PUT \/uploads\/[^/]+\/blocks\/(\d+)$/;

/** An HTTP proxy on loopback that stands for the network between a phone and a local server. */
export class FaultProxy {
  url = '';
  /** Each as `METHOD /path`, oldest first. */
  readonly requests: string[] = [];
  /** Null forwards the request untouched. */
  selectFault: (request: string) => Fault | null = () => null;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  private constructor(private readonly serverUrl: URL) {}

  static async start(serverUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(new URL(serverUrl));
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    return proxy;
  }

  async stop(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const { method, url: path, headers } = request;
    const description = `${method} ${path}`;
    this.requests.push(description);
    const fault = this.selectFault(description);
    if (fault?.type === 'reply') {
      request.resume().on('end', () => {
        response.writeHead(fault.status, { 'Content-Type': fault.contentType }).end(fault.body);
      });
      return;
    }

    const { hostname, port } = this.serverUrl;
    const upstream = sendRequest({ hostname, port, method, path, headers, agent: false });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    upstream.on('response', (reply) => {
      if (fault?.type === 'drop_reply') return void response.destroy();
      reply.on('error', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    if (fault?.type !== 'cut_request') return void request.pipe(upstream);

    let remainingBytes = Math.floor(Number(headers['content-length']) * fault.fraction);
    request.on('data', (chunk: Buffer) => {
      if (chunk.length < remainingBytes) {
        remainingBytes -= chunk.length;
        return void upstream.write(chunk);
      }
      request.pause();
      upstream.write(chunk.subarray(0, remainingBytes), () => {
        fault.onCut?.();
        response.destroy();
      });
    });
  }
}
