import axios, { AxiosError } from 'axios';

export function refuseWith(status, code, fields?) {
  return () => {
    throw { status, data: { code, message: code, fields } };
  };
}

export function dropConnection() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Answers the app's HTTP requests. Routes are keyed as "GET /trips". A value is the response body,
 * or a function of the request. An unknown route answers 404.
 */
export class FakeServer {
  requests = [];

  constructor(public routes = {}) {
    axios.defaults.adapter = config => this.handleRequest(config);
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  private async handleRequest(config) {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      accessToken: config.headers.Authorization?.replace('Bearer ', ''),
    };
    this.requests.push(request);
    const handler =
      request.route in this.routes ? this.routes[request.route] : refuseWith(404, 'not_found');
    try {
      const data = typeof handler === 'function' ? await handler(request) : handler;
      return { status: 200, statusText: 'OK', headers: {}, config, data };
    } catch (error) {
      throw error instanceof Error
        ? error
        : new AxiosError('Refused', undefined, config, undefined, error);
    }
  }
}
