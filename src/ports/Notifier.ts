import type {Notice} from './Background';

/** Local notifications, always without sound or vibration. */
export interface Notifier {
  askPermission(): Promise<void>;
  post(notice: Notice, sessionId: string): Promise<void>;
  /** Reports each tapped notification, the one that launched the app included. */
  onOpened(open: (sessionId: string) => void): () => void;
}
