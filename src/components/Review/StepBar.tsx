import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button, SideButton, useIsNarrow, useIsShort} from '../common';

/** Where a word stands among those under review. */
export interface Step {
  index: number;
  count: number;
  goTo(index: number): void;
}

interface StepBarProps {
  step: Step;
  /** Absent for a word that saying it again can't change. Going on is then the main action. */
  onSayAgain?: () => void;
}

export function StepBar({
  step: {index, count, goTo},
  onSayAgain,
}: StepBarProps): ReactElement {
  const {t} = useTranslation(['recite', 'common']);
  const navigation = useNavigation();
  const main = {compact: useIsShort(), style: styles.main};
  const narrow = useIsNarrow();
  const isLast = index === count - 1;
  const onward = {
    label: t(isLast ? 'common:done' : 'review.next'),
    onPress: () => (isLast ? navigation.goBack() : goTo(index + 1)),
  };
  return (
    <View style={styles.bar}>
      {count > 1 && (
        <SideButton
          icon="chevron-left"
          label={t('review.previous')}
          disabled={index === 0}
          onPress={() => goTo(index - 1)}
        />
      )}
      {onSayAgain ? (
        <>
          <Button
            {...main}
            icon={narrow ? undefined : 'microphone'}
            label={t('retry.start')}
            onPress={onSayAgain}
          />
          <SideButton {...onward} icon={isLast ? 'check' : 'chevron-right'} />
        </>
      ) : (
        <Button {...main} {...onward} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: spacing.sm},
  main: {flex: 1, paddingHorizontal: spacing.xs},
});
