export interface KeyValueStore {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setItem: (key: string, value: string) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** On the device's clock, which can differ from the server's. */
  accessTokenExpiresAtMs: number;
}

/** The platform keychain. */
export interface TokenStore {
  readCredentials: () => Promise<Credentials | null>;
  writeCredentials: (credentials: Credentials) => Promise<void>;
  clearCredentials: () => Promise<void>;
}
