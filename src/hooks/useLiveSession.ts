import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

interface LiveSession {
  setVisible(visible: boolean): void;
  stop(): unknown;
}

/** Runs a session for as long as the screen lives. However the screen goes, the session is stopped and saved. */
export function useLiveSession<Live extends LiveSession>(service: {
  start(): Promise<Live>;
}): Live | null {
  const [live, setLive] = useState<Live | null>(null);
  const focused = useIsFocused();

  useEffect(() => {
    const starting = service.start();
    starting.then(setLive);
    return () => {
      starting.then(started => started.stop());
    };
  }, [service]);
  useEffect(() => live?.setVisible(focused), [live, focused]);

  return live;
}
