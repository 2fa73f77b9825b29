import axios from 'axios';

import type {
  DevicePlatform,
  TransferResponse,
  UploadRequest,
} from '../../platform/types';
import {
  type ApiError,
  createNetworkError,
  createResponseError,
} from './ApiError';
import {
  type ApiRequest,
  buildRequest,
  type Method,
  type RequestArguments,
  type ResponseBody,
  type Route,
  type UrlOptions,
} from './operations';

const REQUEST_TIMEOUT_MS = 30_000;

interface Credentials {
  token?: string;
  membershipId?: string;
}

type RequestFunction<M extends Method> = <R extends Route<M>>(
  route: R,
  ...options: RequestArguments<M, R>
) => Promise<ResponseBody<M, R>>;

/** Calls the API with the types of its OpenAPI document. Every failure is an `ApiError`. */
export class ApiClient {
  readonly get = this.createRequestFunction('get');
  readonly post = this.createRequestFunction('post');
  readonly put = this.createRequestFunction('put');
  readonly patch = this.createRequestFunction('patch');
  readonly delete = this.createRequestFunction('delete');

  constructor(
    private readonly platform: Pick<DevicePlatform, 'config' | 'files'>,
    private readonly credentials: Credentials = {},
    private readonly onError?: (error: ApiError) => void,
  ) {}

  sendRequest(request: ApiRequest): Promise<unknown> {
    const transfer = axios.request<string>({
      method: request.method,
      url: this.buildUrl(request),
      headers: this.buildHeaders(),
      data: request.body,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    });
    return this.readResponse(
      transfer.then(({ status, data }) => ({ status, body: data })),
    );
  }

  uploadFile<R extends Route<'post'>>(
    route: R,
    options: UrlOptions<'post', R> & Omit<UploadRequest, 'url' | 'headers'>,
  ): Promise<ResponseBody<'post', R>> {
    const url = this.buildUrl(buildRequest('post', route, options));
    const transfer = this.platform.files.uploadFile({
      ...options,
      url,
      headers: this.buildHeaders(),
    });
    return this.readResponse(transfer) as Promise<ResponseBody<'post', R>>;
  }

  /** Downloads the response as a file and opens the device's share sheet. */
  async shareDownload<R extends Route<'get'>>(
    route: R,
    options: UrlOptions<'get', R> & { fileName: string },
  ): Promise<void> {
    const url = this.buildUrl(buildRequest('get', route, options));
    await this.readResponse(
      this.platform.files.shareDownload({
        url,
        headers: this.buildHeaders(),
        fileName: options.fileName,
      }),
    );
  }

  private createRequestFunction<M extends Method>(
    method: M,
  ): RequestFunction<M> {
    const sendUntypedRequest = (
      route: string,
      options?: unknown,
    ): Promise<unknown> =>
      this.sendRequest(buildRequest(method, route, options));
    return sendUntypedRequest as RequestFunction<M>;
  }

  private buildUrl({ url, query }: ApiRequest): string {
    return axios.getUri({
      baseURL: this.platform.config.serverUrl,
      url,
      params: query,
    });
  }

  private buildHeaders(): Record<string, string> {
    const { token, membershipId } = this.credentials;
    return {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(membershipId && { 'X-Membership-Id': membershipId }),
    };
  }

  private async readResponse(
    transfer: Promise<TransferResponse>,
  ): Promise<unknown> {
    let error: ApiError;
    try {
      const { status, body } = await transfer;
      // A captive portal answers 200 with HTML, which fails here and counts as a network error.
      const data: unknown = body ? JSON.parse(body) : undefined;
      if (status < 400) {
        return data;
      }
      error = createResponseError(status, data);
    } catch (cause) {
      error = createNetworkError(String(cause));
    }
    this.onError?.(error);
    throw error;
  }
}
