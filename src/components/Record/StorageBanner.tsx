import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import {useHasUnsaved} from '../../hooks/useTroubles';
import {Banner} from '../common';

/** Reports a save that is failing. Draws nothing while all is well. */
export function UnsavedBanner(): ReactElement | null {
  const {t} = useTranslation(['record', 'common']);
  const {documents} = useServices();
  return useHasUnsaved() ? (
    <Banner
      icon="content-save-alert-outline"
      title={t('storage.unsaved')}
      message={t('storage.unsavedHelp')}
      action={{label: t('common:tryAgain'), onPress: () => documents.flush()}}
    />
  ) : null;
}

/** Reports stored values that couldn't be read. */
function UnreadableBanner(): ReactElement | null {
  const {t} = useTranslation('record');
  const faults = Object.values(
    useStore(useServices().documents.store, health => health.unreadable),
  );
  const [dismissed, setDismissed] = useState(0);
  return faults.length > dismissed ? (
    <Banner
      icon="file-alert-outline"
      title={t('storage.unreadable', {count: faults.length})}
      message={t(
        faults.includes('newer')
          ? 'storage.newerHelp'
          : 'storage.unreadableHelp',
      )}
      onDismiss={() => setDismissed(faults.length)}
    />
  ) : null;
}

export function StorageBanner(): ReactElement {
  return (
    <>
      <UnsavedBanner />
      <UnreadableBanner />
    </>
  );
}
