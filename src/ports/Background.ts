export interface Notice {
  title: string;
  body: string;
}

/** Work that goes on while the app isn't in front. */
export interface Background {
  /** Keeps the app running until the job ends. Android shows the notice meanwhile. */
  keepAlive(notice: Notice, job: () => Promise<void>): Promise<void>;
  /** Has the system wake the app for the job while it charges; null withdraws that. */
  whenCharging(job: (() => Promise<void>) | null): Promise<void>;
}
