import type { APIRequestContext } from '@playwright/test';

/** Calls the server as one user, and throws on any status other than 2xx. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly token?: string,
  ) {}

  get<Body = any>(path: string): Promise<Body> {
    return this.send('GET', path);
  }

  post<Body = any>(path: string, data: object = {}): Promise<Body> {
    return this.send('POST', path, data);
  }

  put<Body = any>(path: string, data: object): Promise<Body> {
    return this.send('PUT', path, data);
  }

  patch<Body = any>(path: string, data: object): Promise<Body> {
    return this.send('PATCH', path, data);
  }

  delete(path: string): Promise<void> {
    return this.send('DELETE', path);
  }

  private async send(method: string, path: string, data?: object) {
    const response = await this.request.fetch(`/api${path}`, {
      method,
      data,
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
      failOnStatusCode: true,
      // Covers a keep-alive connection that the proxy has just closed.
      maxRetries: 1,
    });
    return response.status() === 204 ? undefined : response.json();
  }
}
