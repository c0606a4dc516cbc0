import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts';
import type {Entry} from '../../model/records/entry';
import {Dialog} from '../common';
import {EntryRow} from './EntryRow';

export function DeleteDialog({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const {records} = useServices();

  function confirm(): void {
    records.delete(entry.kind, entry.id);
    onClose();
  }

  return (
    <Dialog
      visible
      title={t(`deletion.${entry.kind}`)}
      message={t(`deletion.${entry.kind}Help`)}
      action={{kind: 'danger', label: t('common:delete'), onPress: confirm}}
      onClose={onClose}>
      <EntryRow today={Date.now()} entry={entry} />
    </Dialog>
  );
}
