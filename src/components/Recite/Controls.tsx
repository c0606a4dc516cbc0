import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsDeaf} from '../../hooks/useTroubles';
import {useUnhurried} from '../../hooks/useWatched';
import type {RecitationRun} from '../../services/recitation';
import {spacing} from '../../theme';
import {Button, useHasLargeText, useIsShort} from '../common';
import {Prompt} from './Prompt';

interface ControlsProps {
  run: RecitationRun;
  onEnd(): void;
}

export function Controls({run, onEnd}: ControlsProps): ReactElement {
  const {t} = useTranslation('recite');
  const short = useIsShort();
  const roomForIcons = !useHasLargeText();
  const deaf = useIsDeaf();
  const showing = useUnhurried(run.view, view => view.waiting !== null);
  return (
    <View style={[styles.bar, short && styles.shortBar]}>
      <View style={[styles.prompt, short && styles.promptBeside]}>
        <Prompt run={run} />
      </View>
      <View style={[styles.buttons, short && styles.buttonsBeside]}>
        <Button
          compact
          kind="secondary"
          icon={roomForIcons ? 'lightbulb-on-outline' : undefined}
          label={t('live.hint')}
          disabled={deaf || showing}
          onPress={() => run.hint()}
          style={styles.button}
        />
        <Button
          compact
          kind="secondary"
          icon={roomForIcons ? 'skip-next-outline' : undefined}
          label={t('live.skip')}
          disabled={deaf}
          onPress={() => run.skip()}
          style={styles.button}
        />
        <Button
          compact
          label={t('live.end')}
          onPress={onEnd}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  shortBar: {flexDirection: 'row', gap: spacing.md, paddingVertical: 6},
  prompt: {
    height: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  promptBeside: {flex: 1},
  buttons: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  buttonsBeside: {width: '50%'},
  button: {flex: 1, paddingHorizontal: spacing.xs},
});
