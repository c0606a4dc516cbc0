import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useUnhurried} from '../../hooks/useWatched';
import {useFormat} from '../../i18n';
import {ayahOfWord, getAyah} from '../../model/quran';
import type {RecitationRun} from '../../services/recitation';
import {spacing} from '../../theme';
import {BackButton, Chip} from '../common';
import {ListeningBar} from '../Listening';

export function RecitationBar({run}: {run: RecitationRun}): ReactElement {
  const {t} = useTranslation('recite');
  const format = useFormat();
  const {number, page} = getAyah(
    useUnhurried(run.view, view => ayahOfWord(view.focus)),
  );
  const {fromAyah, toAyah, strictness} = run.setup;
  return (
    <ListeningBar
      leading={<BackButton style={styles.back} />}
      title={format.passage(run.setup)}
      line={format.facts(
        t(`strictness.${strictness}`),
        t('setup.page', {page}),
      )}
      trailing={
        <Chip
          tone="good"
          label={t('position', {
            at: number - fromAyah + 1,
            total: toAyah - fromAyah + 1,
          })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({back: {marginHorizontal: -spacing.sm}});
