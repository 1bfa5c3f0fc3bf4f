import {
  AxiosError,
  AxiosHeaders,
  create as createAxios,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface FakeRequest {
  /** The method and the path, such as "PUT /devices/me/location". */
  route: string;
  url: URL;
  body: unknown;
  authorization: string | undefined;
}

/** `unreachable` fails without a response. */
export type FakeResponse = { status?: number; data?: unknown; headers?: Record<string, string> } | 'unreachable';
type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

function buildHttpError(response: AxiosResponse): AxiosError {
  return new AxiosError(`HTTP ${response.status}`, AxiosError.ERR_BAD_RESPONSE, response.config, null, response);
}

/** The error of a request that the server answers with `errorCode`, or that fails with `unreachable`. */
export function buildRequestError(errorCode: string): AxiosError {
  if (errorCode === 'unreachable') return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const data = { code: errorCode, message: errorCode };
  return buildHttpError({ status: 503, statusText: '', data, headers: {}, config: { headers: new AxiosHeaders() } });
}

/** An axios instance that answers from handlers. The newest matching handler wins; no match is unreachable. */
export class FakeHttp {
  readonly requests: FakeRequest[] = [];
  readonly instance = createAxios({ adapter: (config) => this.dispatchRequest(config) });
  private readonly routes: { pattern: string | RegExp; handler: Handler }[] = [];

  setHandler(pattern: string | RegExp, handler: Handler): void {
    this.routes.unshift({ pattern, handler });
  }

  listRequests(pattern: string | RegExp): FakeRequest[] {
    return this.requests.filter(({ route }) => matchRoute(pattern, route));
  }

  private async dispatchRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(config.url ?? '');
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      url,
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.get('Authorization')?.toString(),
    };
    this.requests.push(request);

    const result = await this.routes.find(({ pattern }) => matchRoute(pattern, request.route))?.handler(request);
    if (!result || result === 'unreachable') throw buildRequestError('unreachable');
    const { status = 200, data, headers = {} } = result;
    const response = { status, statusText: '', data, headers, config };
    if (response.status >= 400) throw buildHttpError(response);
    return response;
  }
}

function matchRoute(pattern: string | RegExp, route: string): boolean {
  return typeof pattern === 'string' ? pattern === route : pattern.test(route);
}
