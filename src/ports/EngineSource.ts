export interface EngineRelease {
  version: string;
  bytes: number;
  sha256: string;
}

/** Where the checking engine comes from. No request carries the install ID. */
export interface EngineSource {
  latest(signal: AbortSignal): Promise<EngineRelease>;
  /** One piece of that release's file. */
  read(
    release: EngineRelease,
    offset: number,
    length: number,
    signal: AbortSignal,
  ): Promise<Uint8Array>;
}
