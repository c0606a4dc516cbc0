import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, ScrollScreen} from '../components/common';
import {Paragraphs} from '../components/Settings/Paragraphs';

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('about');
  return (
    <ScrollScreen title={t('privacy.title')}>
      <Row icon="shield-check-outline" title={t('privacy.summary')} />
      <Paragraphs
        parts={Object.values(t('privacy.parts', {returnObjects: true}))}
      />
    </ScrollScreen>
  );
}
