/** The reference reciter's pack, which ships among the app's assets. */
export interface Player {
  /** The text of one of the pack's files, or null when this build lacks it. */
  readText(file: string): Promise<string | null>;
  /** Plays a stretch of one of the pack's files. Resolves when it ends or is stopped. */
  play(file: string, fromSeconds: number, toSeconds: number): Promise<void>;
  stop(): void;
}
