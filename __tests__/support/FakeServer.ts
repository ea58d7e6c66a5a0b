import type {
  Alert,
  Device,
  Overview,
  SocketEvents,
  Summary,
} from '../../src/types/api';
import {
  buildDevice,
  buildHome,
  buildUser,
  PM25_DEFINITION,
  TEMPERATURE_DEFINITION,
  TVOC_DEFINITION,
} from './builders';
import { FakeSocket } from './FakeSocket';

export interface RecordedRequest {
  /** The method and the path, such as "GET /homes". */
  route: string;
  url: URL;
  authorization: string | null;
  body: any;
}

/** Returns a `Response`, a JSON body, undefined for 204, or a promise of one. */
type Handler = (request: RecordedRequest) => unknown;

export function createErrorResponse(
  status: number,
  body: { code: string; message: string; fieldErrors?: object },
  headers?: Record<string, string>,
): Response {
  return new Response(JSON.stringify(body), { status, headers });
}

/** Answers `fetch` and Socket.IO from its fields, until Jest restores the mocks. */
export class FakeServer {
  user = buildUser();
  homes = [buildHome()];
  devices: Device[] = [buildDevice()];
  alerts: Alert[] = [];
  summary: Summary = {
    level: 'good',
    categories: [{ metric: 'pm25', level: 'good' }],
    offlineDeviceNames: [],
    advice: null,
  };
  /** `silent` leaves each request unanswered until it is aborted. */
  state: 'up' | 'down' | 'silent' = 'up';
  socket?: FakeSocket;
  readonly requests: RecordedRequest[] = [];

  private readonly handlers: Record<string, Handler> = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /server': () => ({
      product: 'airnook',
      signupOpen: true,
      mailEnabled: true,
    }),
    'POST /auth/login': () => ({ token: 'new-token', user: this.user }),
    'POST /auth/refresh': () => ({ token: 'renewed-token', user: this.user }),
    'POST /auth/logout': () => undefined,
    'GET /me': () => this.user,
    'PUT /me/push-token': () => undefined,
    'GET /metrics': () => [
      PM25_DEFINITION,
      TVOC_DEFINITION,
      TEMPERATURE_DEFINITION,
    ],
    'GET /homes': () => this.homes,
    'GET /homes/*/overview': ({ route }) => this.buildOverview(route),
    'GET /groups': () => [],
    'GET /scenarios': () => [],
    'GET /devices': () => this.devices,
    'GET /devices/*': ({ route }) =>
      this.devices.find(({ id }) => route.endsWith(`/${id}`)) ??
      createErrorResponse(404, { code: 'not_found', message: 'Not found.' }),
    'GET /alerts': () => ({ items: this.alerts, nextCursor: null }),
    'GET /alerts/unread-count': () => ({
      count: this.alerts.filter(alert => !alert.read).length,
    }),
    'POST /alerts/*/read': () => undefined,
    'POST /notifications/*/acknowledgement': () => undefined,
  };

  constructor() {
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((request, options) =>
        this.answer(request as Request, options?.signal),
      );
    jest.spyOn(require('socket.io-client'), 'io').mockImplementation(() => {
      this.socket = new FakeSocket(() => this.state === 'up');
      return this.socket;
    });
  }

  /** Sets the handler of a route, in which `*` matches one path segment. */
  on(route: string, handler: Handler): void {
    this.handlers[route] = handler;
  }

  emit<Name extends keyof SocketEvents>(
    name: Name,
    payload: SocketEvents[Name],
  ): void {
    this.socket?.receive(name, payload);
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private buildOverview(route: string): Overview {
    const home =
      this.homes.find(({ id }) => route.includes(`/${id}/`)) ?? this.homes[0];
    return {
      home,
      summary: this.summary,
      outdoor: {
        status: 'noLocation',
        current: null,
        stale: false,
        updatedAt: null,
      },
      groups: [],
      devices: this.devices.filter(device => device.homeId === home.id),
      sparklines: {},
      scenarios: [],
    };
  }

  private findHandler(route: string): Handler | undefined {
    const pattern = Object.keys(this.handlers).find(key =>
      new RegExp(`^${key.replaceAll('*', '[^/]+')}$`).test(route),
    );
    return this.handlers[route] ?? (pattern && this.handlers[pattern]);
  }

  private async answer(
    request: Request,
    signal?: AbortSignal | null,
  ): Promise<Response> {
    const url = new URL(request.url);
    const bodyText = await request.text();
    const recordedRequest = {
      route: `${request.method} ${url.pathname}`,
      url,
      authorization: request.headers.get('Authorization'),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    this.requests.push(recordedRequest);

    if (this.state === 'down') {
      throw new TypeError('Network request failed');
    }
    if (this.state === 'silent') {
      return new Promise((_, reject) =>
        signal?.addEventListener('abort', reject),
      );
    }
    const handler = this.findHandler(recordedRequest.route);
    if (!handler) {
      const message = `FakeServer has no handler for ${recordedRequest.route}.`;
      return createErrorResponse(400, { code: 'no_handler', message });
    }
    const result = await handler(recordedRequest);
    if (result instanceof Response) {
      return result;
    }
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }
}
