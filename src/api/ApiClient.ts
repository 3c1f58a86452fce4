import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { TokenStorage } from '../adapters/tokenStorage';
import { type ApiError, toApiError } from './errors';
import type { TokenPair } from './generated';

const REQUEST_TIMEOUT_MS = 20_000;
const SIGNED_OUT_ERROR: ApiError = { status: 401, code: 'unauthorized' };

/** Sends requests with the access token and refreshes it. Rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly tokenStorage: TokenStorage;
  private readonly onSessionExpired: () => void;
  private tokens: TokenPair | null | undefined;
  private pendingRefresh: Promise<string> | null = null;
  // Incremented by each sign-in and sign-out, so that no request crosses into another account.
  private sessionNumber = 0;

  constructor(apiUrl: string, tokenStorage: TokenStorage, onSessionExpired: () => void) {
    this.http = axios.create({
      baseURL: apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      // FastAPI expects a=1&a=2.
      paramsSerializer: { indexes: null },
    });
    this.tokenStorage = tokenStorage;
    this.onSessionExpired = onSessionExpired;
  }

  async request<T>(config: AxiosRequestConfig): Promise<T> {
    const { sessionNumber } = this;
    const accessToken = await this.getAccessToken();
    try {
      return await this.send<T>(config, accessToken);
    } catch (error) {
      if (toApiError(error).status !== 401 || sessionNumber !== this.sessionNumber) {
        throw error;
      }
      return this.send<T>(config, await this.refreshAccessToken(accessToken));
    }
  }

  async getAccessToken(): Promise<string | undefined> {
    if (this.tokens === undefined) {
      const storedTokens = await this.tokenStorage.readTokens();
      // A sign-in or sign-out during the read takes precedence.
      this.tokens = this.tokens === undefined ? storedTokens : this.tokens;
    }
    return this.tokens?.accessToken;
  }

  /** Returns a token newer than `rejectedToken`. Concurrent callers share one refresh. */
  async refreshAccessToken(rejectedToken: string | undefined): Promise<string> {
    if (this.tokens && this.tokens.accessToken !== rejectedToken) {
      return this.tokens.accessToken;
    }
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  async startSession(tokens: TokenPair): Promise<void> {
    this.sessionNumber += 1;
    await this.storeTokens(tokens);
  }

  async endSession(): Promise<void> {
    this.sessionNumber += 1;
    this.tokens = null;
    await this.tokenStorage.clearTokens();
  }

  private async storeTokens(tokens: TokenPair): Promise<void> {
    this.tokens = tokens;
    await this.tokenStorage.writeTokens(tokens);
  }

  private async exchangeRefreshToken(): Promise<string> {
    const { sessionNumber } = this;
    const tokens = await this.requestNewTokens();
    if (sessionNumber !== this.sessionNumber) {
      throw SIGNED_OUT_ERROR;
    }
    if (!tokens) {
      await this.endSession();
      this.onSessionExpired();
      throw SIGNED_OUT_ERROR;
    }
    await this.storeTokens(tokens);
    return tokens.accessToken;
  }

  /** Resolves null when the sign-in has ended. Any other failure rejects and keeps it. */
  private async requestNewTokens(): Promise<TokenPair | null> {
    if (!this.tokens) {
      return null;
    }
    const data = { refreshToken: this.tokens.refreshToken };
    try {
      return await this.send<TokenPair>({ method: 'POST', url: '/auth/refresh', data });
    } catch (error) {
      if (toApiError(error).status === 401) {
        return null;
      }
      throw error;
    }
  }

  private async send<T>(config: AxiosRequestConfig, accessToken?: string): Promise<T> {
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    try {
      const response = await this.http.request<T>({
        ...config,
        headers: { ...config.headers, ...authorization },
      });
      return response.data;
    } catch (error) {
      throw toApiError(error);
    }
  }
}
