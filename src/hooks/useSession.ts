import {useEffect, useState} from 'react';
import {useServices} from '../contexts';
import type {SessionKind, Sessions} from '../model/records/entry';

/** A stored session, kept up to date. Undefined while it loads; null when it is gone or can't be read. */
export function useSession<Kind extends SessionKind>(
  kind: Kind,
  id: string,
): Sessions[Kind] | null | undefined {
  const {records} = useServices();
  const [known, setKnown] = useState<{
    id: string;
    session: Sessions[Kind] | null;
  }>();
  useEffect(
    () => records.watch(kind, id, session => setKnown({id, session})),
    [records, kind, id],
  );
  return known?.id === id ? known.session : undefined;
}
