import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, type IconButtonProps} from './IconButton';

type Look = Pick<IconButtonProps, 'color' | 'style'>;

export function BackButton(look: Look): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      {...look}
      icon="arrow-left"
      label={t('back')}
      onPress={() => navigation.goBack()}
    />
  );
}

export function SettingsButton(look: Look): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      {...look}
      icon="cog-outline"
      label={t('settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
