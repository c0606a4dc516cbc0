import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useFormat} from '../../i18n';
import {useTheme} from '../../theme';
import {Banner, Dialog, Row} from '../common';

export function DeletionRow(): ReactElement {
  const {t} = useTranslation(['sharing', 'common']);
  const format = useFormat();
  const {colors} = useTheme();
  const {sharing} = useServices();
  const {jobs, deletion} = useStore(sharing.store);
  const [asking, setAsking] = useState(false);

  const sent = jobs.filter(job => job.state === 'sent').length;
  const waiting = jobs.filter(job => job.state === 'queued').length;
  const counts = format.facts(
    sent > 0 && t('deletion.sent', {value: sent}),
    waiting > 0 && t('deletion.waiting', {value: waiting}),
  );
  const deleting = deletion === 'deleting';
  const deleted = deletion === 'deleted';

  function deleteSent(): void {
    setAsking(false);
    sharing.deleteSent();
  }

  return (
    <>
      <Row
        icon={deleted ? 'check' : 'trash-can-outline'}
        tone={deleted ? 'good' : 'bad'}
        title={t('deletion.title')}
        detail={
          deleting || deleted
            ? t(`deletion.${deletion}`)
            : counts || t('deletion.nothing')
        }
        trailing={
          deleting ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : undefined
        }
        aria-live="polite"
        onPress={() => setAsking(!deleting)}
      />
      {deletion === 'failed' && (
        <Banner
          tone="bad"
          title={t('deletion.failedTitle')}
          message={t('deletion.failedMessage')}
          action={{label: t('common:tryAgain'), onPress: deleteSent}}
        />
      )}
      <Dialog
        visible={asking}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        action={{
          kind: 'danger',
          label: t('common:delete'),
          onPress: deleteSent,
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
