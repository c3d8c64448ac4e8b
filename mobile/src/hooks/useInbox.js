import { useCallback, useState } from 'react';
import { readInbox } from '../services/accountRequests';
import { useAccount, useProfile } from './useAccount';
import { useServerData } from './useServerData';

const PAGE_SIZE = 50;

/** The person's events, newest first, kept current while `isShown`. */
export function useInbox(isShown) {
  const account = useAccount();
  const latestVersion = useProfile((profile) => profile.me.personal);
  const [version, setVersion] = useState(latestVersion);
  if (isShown && version !== latestVersion) setVersion(latestVersion);
  const [pageCount, setPageCount] = useState(1);

  // Every page is read again, since any of their events may have been read or replaced.
  const read = useCallback(async () => {
    const events = [];
    for (let page = 0; page < pageCount && events.length === page * PAGE_SIZE; page += 1) {
      events.push(...(await readInbox(account, events[events.length - 1]?.id)).events);
    }
    return events;
  }, [account, pageCount]);

  const { data: events, error } = useServerData(read, version);
  return {
    events,
    error,
    loadOlder: () => events?.length === pageCount * PAGE_SIZE && setPageCount(pageCount + 1),
  };
}
