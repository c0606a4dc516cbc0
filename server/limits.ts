const MB = 1_000_000;

export const LIMITS = {
  /** A three-hour prayer is 346 MB. */
  uploadBytes: 500 * MB,
  installBytes: 10_000 * MB,
  fieldBytes: 1 * MB,
  /** For each network address, on each instance. */
  requestsAMinute: 300,
  /** The app fetches the engine in pieces, and a mosque's phones share one address. */
  enginePiecesAMinute: 6000,
  idleSeconds: 120,
  requestHours: 2,
} as const;

export function megabytes(bytes: number): string {
  return `${(bytes / MB).toLocaleString('en')} MB`;
}
