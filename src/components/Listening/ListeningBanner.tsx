import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import type {ListeningProblem} from '../../services/listening';
import {Banner, type ButtonProps} from '../common';

/** Says why the app isn't hearing, and what to do about it. Draws nothing while all is well. */
export function ListeningBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {t} = useTranslation(['prayer', 'common']);
  const {listening, device} = useServices();
  const problem = useStore(listening.store, state => state.problem);
  if (!problem) {
    return null;
  }
  const actions: Partial<Record<ListeningProblem, ButtonProps>> = {
    denied: {
      label: t('problems.openSettings'),
      icon: 'cog-outline',
      onPress: () => device.openSettings(),
    },
    model: {
      label: t('common:tryAgain'),
      icon: 'refresh',
      onPress: listening.retry,
    },
  };
  return (
    <Banner
      icon={problem === 'model' ? 'alert-circle-outline' : 'microphone-off'}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={actions[problem]}
      style={style}
    />
  );
}
