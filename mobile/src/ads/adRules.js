import { DAY_MS, MINUTE_MS } from '@shared-team-task/core';
import { deviceDate } from '../utils/teamZone';

const ADS_PER_DAY = 3;
const GAP_MS = 20 * MINUTE_MS;

const shownToday = (counter, now) => (counter?.date === deviceDate(now) ? counter.shownCount : 0);

/** `counter` is the AdCounter, or null; it counts across teams. `now` is the server's time. */
export const mayShowAd = ({ counter, team, now }) =>
  now - Date.parse(team.createdAt) >= DAY_MS &&
  shownToday(counter, now) < ADS_PER_DAY &&
  !(now - Date.parse(counter?.lastShownAt) < GAP_MS);

export const counterAfter = ({ counter, team, now }, ads) => ({
  date: deviceDate(now),
  teamId: team.id,
  shownCount: shownToday(counter, now) + ads,
  lastShownAt: new Date(now).toISOString(),
});
