import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../contexts';
import {getWord, type WordId} from '../model/quran';
import {clipsOf, indexFile, type Clips} from '../model/reciter/pack';

export interface Reading {
  /** Undefined while they load, and null when this build has no audio for the ayah. */
  clips: Clips | null | undefined;
  playing: keyof Clips | null;
  failed: boolean;
  play(part: keyof Clips): Promise<void>;
  stop(): void;
}

/** The reference reciter's reading of a word and of its ayah. It falls silent when its screen goes. */
export function useReading(word: WordId): Reading {
  const {player} = useServices();
  const [clips, setClips] = useState<Clips | null>();
  const [playing, setPlaying] = useState<{part: keyof Clips} | null>(null);
  const [failed, setFailed] = useState(false);
  const stop = useCallback(() => player.stop(), [player]);

  useEffect(() => {
    player
      .readText(indexFile(getWord(word).surah))
      .then(index => clipsOf(index, word))
      .then(setClips, () => setClips(null));
  }, [player, word]);
  useFocusEffect(useCallback(() => stop, [stop]));

  async function play(part: keyof Clips): Promise<void> {
    if (clips) {
      const turn = {part};
      const {file, fromSeconds, toSeconds} = clips[part];
      setPlaying(turn);
      setFailed(false);
      await player
        .play(file, fromSeconds, toSeconds)
        .catch(() => setFailed(true));
      setPlaying(now => (now === turn ? null : now));
    }
  }

  return {clips, playing: playing && playing.part, failed, play, stop};
}
