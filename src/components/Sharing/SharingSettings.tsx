import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts';
import {Row, Section} from '../common';
import {ConsentRows} from './ConsentRows';
import {DeletionRow} from './DeletionRow';

export function SharingSettings(): ReactElement {
  const {t} = useTranslation('sharing');
  const {sharing} = useServices();
  return (
    <Section title={t('title')}>
      {!sharing.isSetUp && (
        <Row
          icon="cloud-off-outline"
          tone="neutral"
          title={t('notSetUp.title')}
          detail={t('notSetUp.detail')}
        />
      )}
      {/* Consent outlives a build, so it can be withdrawn in one without a server too. */}
      <ConsentRows />
      {sharing.isSetUp && <DeletionRow />}
    </Section>
  );
}
