/** A value that changes outside the app. */
export interface Watched<T> {
  get(): T;
  /** Gives the function that stops the watching. */
  subscribe(onChange: (value: T) => void): () => void;
}

export type Network = 'wifi' | 'cellular' | 'offline';
export type Orientation = 'auto' | 'portrait' | 'landscape';

export interface Device {
  model: string;
  /** The phone's first choice among the app's languages. */
  language: 'ar' | 'en';
  memoryBytes(): number;
  network: Watched<Network>;
  charging: Watched<boolean>;
  /** False while the app is in the background. */
  foreground: Watched<boolean>;
  keepAwake(on: boolean): void;
  setOrientation(orientation: Orientation): void;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
}
