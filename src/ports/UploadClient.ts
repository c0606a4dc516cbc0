export interface Upload {
  remoteKey: string;
  installId: string;
  /** The recording's path in `Files`. */
  audioPath: string;
  recognisedText: string;
  passages: {surah: number; fromAyah: number; toAyah: number}[];
  phoneModel: string;
}

/** Both calls reject on a refusal, a time-out or an unreachable server. */
export interface UploadClient {
  send(upload: Upload, signal: AbortSignal): Promise<void>;
  deleteAll(installId: string): Promise<void>;
}
