import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHasUnsaved} from '../../hooks/useTroubles';
import {useUnhurried} from '../../hooks/useWatched';
import type {LivePrayer} from '../../services/prayer';
import {radii, spacing, themedStyles, useTheme} from '../../theme';
import {Button, Chip} from '../common';
import {SoundLevel} from '../Listening';
import {HoldToStop, STOP_SIZE} from './HoldToStop';
import {LargeWords} from './LargeWords';
import type {LowerBarRoom} from './lowerBarRoom';

const MOST_SHARED_WORDS = 5;

interface LowerBarProps {
  live: LivePrayer;
  room: LowerBarRoom;
  /** False while there is nothing to lose by a stray touch. */
  guarded: boolean;
  onStop(): void;
}

/** The sound level, or in its place the words to prompt him with, or those heard while searching. */
export function LowerBar({
  live,
  room,
  guarded,
  onStop,
}: LowerBarProps): ReactElement {
  const {t} = useTranslation(['prayer', 'common']);
  const styles = useStyles();
  const {page} = useTheme();
  const unsaved = useHasUnsaved();
  const prompting = useUnhurried(live.view, view => view.prompt.length > 0);
  const words = useUnhurried(live.view, view =>
    view.prompt.length > 0 || view.page === null
      ? view.prompt
      : view.shared.slice(-MOST_SHARED_WORDS),
  );

  // Only a prompt is worth covering any of the page.
  const height = prompting ? room.promptHeight : room.height;

  return (
    <View style={[styles.bar, {height: room.height}]}>
      {words.length > 0 ? (
        <View style={[styles.words, {height}]}>
          <LargeWords
            testID={prompting ? 'prompt' : 'shared'}
            words={words}
            size={(room.promptSize * height) / room.promptHeight}
            width={room.width - STOP_SIZE - spacing.md - 3 * spacing.xs}
            color={prompting ? page.ink : page.green}
          />
        </View>
      ) : (
        <View style={styles.level}>
          {unsaved ? (
            <Chip
              role="alert"
              tone="warn"
              icon="content-save-alert-outline"
              label={t('live.unsaved')}
            />
          ) : (
            <SoundLevel />
          )}
        </View>
      )}
      {guarded ? (
        <HoldToStop small={words.length > 0} onStop={onStop} />
      ) : (
        <Button
          compact
          kind="secondary"
          label={t('common:close')}
          onPress={onStop}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({page}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  level: {flex: 1, paddingStart: spacing.xs},
  words: {
    position: 'absolute',
    start: spacing.xs,
    end: spacing.xs,
    bottom: 0,
    justifyContent: 'center',
    paddingStart: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: page.ornamentWash,
  },
}));
