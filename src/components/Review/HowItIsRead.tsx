import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReading} from '../../hooks/useReading';
import type {WordId} from '../../model/quran';
import {spacing} from '../../theme';
import {Banner, Button, Row} from '../common';

const PARTS = ['word', 'ayah'] as const;

export function HowItIsRead({
  word,
  disabled,
}: {
  word: WordId;
  disabled: boolean;
}): ReactElement {
  const {t} = useTranslation('recite');
  const {clips, playing, failed, play, stop} = useReading(word);
  if (clips === null) {
    return (
      <Row
        accessible
        role="button"
        aria-disabled
        icon="volume-off"
        tone="neutral"
        title={t('reading.word')}
        detail={t('reading.missing')}
      />
    );
  }
  return (
    <>
      <View style={styles.buttons}>
        {PARTS.map(part => (
          <Button
            key={part}
            compact
            kind={playing === part ? 'primary' : 'secondary'}
            icon={
              playing === part ? 'stop-circle-outline' : 'play-circle-outline'
            }
            label={t(`reading.${part}`)}
            aria-label={playing === part ? t('reading.stop') : undefined}
            disabled={disabled}
            onPress={() => (playing === part ? stop() : play(part))}
            style={styles.button}
          />
        ))}
      </View>
      {failed && <Banner message={t('reading.failed')} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});
