import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Note} from './Note';

export function Disclaimer(): ReactElement {
  const {t} = useTranslation();
  return <Note icon="information-outline" text={t('disclaimer')} />;
}
