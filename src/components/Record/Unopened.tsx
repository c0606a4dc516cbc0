import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FailedState, LoadingState} from '../common';

/** Stands in for a session that `useSession` is still reading, or can't. */
export function Unopened({session}: {session: null | undefined}): ReactElement {
  const {t} = useTranslation('record');
  return session === null ? (
    <FailedState title={t('unopenable')} message={t('unopenableHelp')} />
  ) : (
    <LoadingState />
  );
}
