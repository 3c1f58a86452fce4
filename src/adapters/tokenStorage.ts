import type { TokenPair } from '../api/generated';

export interface TokenStorage {
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  clearTokens(): Promise<void>;
}
