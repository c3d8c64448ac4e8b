import { taskFilter } from '@shared-team-task/core';
import { useEffect, useMemo, useState } from 'react';
import { pageAfter } from '../services/teamRequests';
import { useIsOffline } from './useAccount';
import { useTeamRequests } from './useTeam';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

/** Done tasks, latest first: the last week's from the board, then older ones from the server as needed. */
export function useDoneTasks({ done, taskById }, filters) {
  const { readDoneTasks } = useTeamRequests();
  const isOffline = useIsOffline();
  const fresh = { filters, shown: FIRST_SHOWN, older: [], next: undefined, hasFailed: false };
  const [paging, setPaging] = useState(fresh);
  if (paging.filters !== filters) setPaging(fresh);
  const { shown, older, next, hasFailed } = paging;

  const matching = useMemo(
    () =>
      filters.showDone
        ? [...done.filter(taskFilter(filters)), ...older.filter((task) => !taskById(task.id))]
        : [],
    [done, older, filters, taskById],
  );
  const isLoading =
    filters.showDone && matching.length <= shown && next !== null && !isOffline && !hasFailed;
  const before = next ?? pageAfter(done?.[done.length - 1]);

  useEffect(() => {
    if (!isLoading) return undefined;
    let isWanted = true;
    const params = {
      before,
      q: filters.search,
      assignee: filters.assigneeFilter,
      priority: filters.priorityFilter,
    };
    readDoneTasks(params).then(
      (page) =>
        isWanted &&
        setPaging((earlier) => ({
          ...earlier,
          older: [...earlier.older, ...page.tasks],
          next: page.next,
        })),
      () => isWanted && setPaging((earlier) => ({ ...earlier, hasFailed: true })),
    );
    return () => {
      isWanted = false;
    };
  }, [isLoading, before, filters, readDoneTasks]);

  return {
    tasks: matching.slice(0, shown),
    isLoading,
    hasMore: matching.length > shown || next !== null,
    needsConnection: isOffline && matching.length <= shown,
    showMore: () => setPaging({ ...paging, shown: shown + MORE_SHOWN, hasFailed: false }),
  };
}
