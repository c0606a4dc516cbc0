import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useHasUnsaved} from '../../hooks/useTroubles';
import {useUnhurried} from '../../hooks/useWatched';
import {useFormat} from '../../i18n';
import type {RecitationView} from '../../model/memorisation/LiveRecitation';
import {ayahId} from '../../model/quran';
import type {RecitationRun} from '../../services/recitation';
import {spacing} from '../../theme';
import {AppText} from '../common';
import {LevelBars, SoundLevel} from '../Listening';

const INKS = {
  begin: 'good',
  hint: 'warn',
  correction: 'bad',
  elsewhere: 'bad',
  ended: 'good',
  unsaved: 'warn',
} as const;

function promptOf(view: RecitationView): keyof typeof INKS | null {
  if (view.ended) {
    return 'ended';
  }
  if (view.elsewhere) {
    return 'elsewhere';
  }
  return view.judged === 0 ? 'begin' : view.waiting;
}

/** What the student is to do now or, while all goes well, how well the phone hears. */
export function Prompt({run}: {run: RecitationRun}): ReactElement {
  const {t} = useTranslation('recite');
  const format = useFormat();
  const {listening} = useServices();
  const asked = useUnhurried(run.view, promptOf);
  const elsewhere = useUnhurried(run.view, view => view.elsewhere);
  const hears = useStore(listening.store, ({phase}) => phase === 'listening');
  const unsaved = useHasUnsaved();
  const prompt = asked ?? (unsaved ? 'unsaved' : null);
  if (!prompt || (!hears && prompt !== 'ended')) {
    return <SoundLevel />;
  }
  const ayah =
    elsewhere && format.ayah(ayahId(elsewhere.surah, elsewhere.ayah));
  // No live region: a screen reader's voice would be heard as the student's.
  return (
    <View style={styles.prompt}>
      <LevelBars height={28} ink={INKS[prompt]} />
      <AppText
        variant="label"
        ink={INKS[prompt]}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.words}>
        {t(`live.prompts.${prompt}`, {ayah})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  words: {flexShrink: 1},
});
