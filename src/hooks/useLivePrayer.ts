import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../contexts';
import type {LivePrayer} from '../services/prayer';

/** Follows a prayer for as long as the screen lives. However the screen goes, the prayer is saved. */
export function useLivePrayer(): LivePrayer | null {
  const {prayer} = useServices();
  const [live, setLive] = useState<LivePrayer | null>(null);
  const focused = useIsFocused();

  useEffect(() => {
    const starting = prayer.start();
    starting.then(setLive);
    return () => {
      starting.then(started => started.stop());
    };
  }, [prayer]);
  useEffect(() => live?.setVisible(focused), [live, focused]);

  return live;
}
