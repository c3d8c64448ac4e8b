// Calendar days are 'YYYY-MM-DD' strings: they sort as text and know no time zone.
import { DAY_MS, MINUTE_MS } from './limits.js';

const midnightUtc = (date) => Date.parse(`${date}T00:00:00Z`);
const dateOfUtc = (ms) => new Date(ms).toISOString().slice(0, 10);

export const addDays = (date, count) => dateOfUtc(midnightUtc(date) + count * DAY_MS);

/** 1 is Monday and 7 is Sunday, in every locale. */
export const weekdayOf = (date) => new Date(midnightUtc(date)).getUTCDay() || 7;

export function isRealDate(date) {
  const ms = midnightUtc(date);
  return !Number.isNaN(ms) && dateOfUtc(ms) === date;
}

/** The `zone` (see applyAction) of a place whose clocks never change. */
export function fixedOffsetZone(offsetMinutes) {
  const offset = offsetMinutes * MINUTE_MS;
  return {
    dateAt: (instant) => dateOfUtc(Date.parse(instant) + offset),
    instantAt: (date, time) => new Date(Date.parse(`${date}T${time}:00Z`) - offset).toISOString(),
  };
}
