import { fixedOffsetZone, MINUTE_MS } from '@shared-team-task/core';
import { lightFormat } from 'date-fns/lightFormat';

export const deviceDate = (instant) => lightFormat(instant, 'yyyy-MM-dd');

export const deviceTime = (instant) => lightFormat(instant, 'HH:mm');

export function atDeviceTime(date, time) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, ...time.split(':').map(Number));
}

const deviceZone = {
  dateAt: deviceDate,
  timeAt: deviceTime,
  instantAt: (date, time) => atDeviceTime(date, time).toISOString(),
};

const otherZone = (offsetMinutes) => ({
  ...fixedOffsetZone(offsetMinutes),
  timeAt: (instant) =>
    new Date(Date.parse(instant) + offsetMinutes * MINUTE_MS).toISOString().slice(11, 16),
});

/**
 * The app does no time-zone arithmetic. For a team in another zone it previews with that zone's present
 * offset, until the server's own dates arrive.
 */
export const teamZone = ({ team, utcOffsetMinutes }, deviceTimezone) =>
  team.timezone === deviceTimezone ? deviceZone : otherZone(utcOffsetMinutes);
