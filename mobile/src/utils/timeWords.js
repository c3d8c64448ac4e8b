// Dates and times in the device's own conventions and time zone.
import { addDays } from '@shared-team-task/core';
import { getCalendars, getLocales } from 'expo-localization';
import { atDeviceTime, deviceDate } from './teamZone';

export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? undefined;

function timeOptions() {
  const is24Hour = uses24HourClock();
  // On iOS, Hermes ignores `hourCycle` beside `timeStyle`.
  return is24Hour === undefined
    ? { timeStyle: 'short' }
    : {
        hour: is24Hour ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: is24Hour ? 'h23' : 'h12',
      };
}

const DAY = { weekday: 'short', day: 'numeric', month: 'short' };
const OPTIONS = {
  time: timeOptions,
  timeOfDay: () => ({ ...timeOptions(), timeZone: 'UTC' }),
  day: () => DAY,
  dayInYear: () => ({ ...DAY, year: 'numeric' }),
};

// Making a formatter is slow. Each keeps the zone it was made in, so a traveller needs new ones.
const formatters = new Map();

function format(style, moment) {
  const key = `${style} ${new Date().getTimezoneOffset()}`;
  if (!formatters.has(key))
    formatters.set(key, new Intl.DateTimeFormat(getLocales()[0].languageTag, OPTIONS[style]()));
  return formatters.get(key).format(moment);
}

export const timeWords = (instant) => format('time', new Date(instant));

export const timeOfDayWords = (time) => format('timeOfDay', new Date(`1970-01-01T${time}:00Z`));

/** A "YYYY-MM-DD" day; with `today` given, near days by name and other years with theirs. */
export function dateWords(date, today) {
  const near =
    today &&
    { [addDays(today, -1)]: 'Yesterday', [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' }[date];
  const isOtherYear = today && date.slice(0, 4) !== today.slice(0, 4);
  return near || format(isOtherYear ? 'dayInYear' : 'day', atDeviceTime(date, '12:00'));
}

export const closedDaysWords = ({ closedFrom, closedUntil }) =>
  closedFrom === closedUntil
    ? `on ${dateWords(closedFrom)}`
    : `from ${dateWords(closedFrom)} to ${dateWords(closedUntil)}`;

export const momentWords = (instant, today) =>
  `${dateWords(deviceDate(instant), today)}, ${timeWords(instant)}`;

/** As momentWords, but only the time when it is today. */
export const briefMomentWords = (instant, today) =>
  deviceDate(instant) === today ? timeWords(instant) : momentWords(instant, today);

/** The quick choice that both a snooze and a due time offer. */
export function tomorrowMorning(today) {
  const time = '09:00';
  return { label: `Tomorrow ${timeOfDayWords(time)}`, date: addDays(today, 1), time };
}
