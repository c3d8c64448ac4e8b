// What one series should have produced, worked out day by day with Intl. Shares no code with the rules.
const DAY = 86_400_000;

const formats = new Map();
const offsets = new Map();

function offsetAt(timeZone, ms) {
  const key = `${timeZone} ${ms}`;
  if (!offsets.has(key)) {
    if (!formats.has(timeZone))
      formats.set(
        timeZone,
        new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
      );
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(
      formats.get(timeZone).format(ms),
    );
    offsets.set(key, (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * 60_000);
  }
  return offsets.get(key);
}

/** The first instant at which the clocks show this time, or else the time by the clocks as they were. */
export function instantOf(timeZone, day, time) {
  const wall = Date.parse(`${dateOf(day)}T${time}Z`);
  const byOffset = [day - 1, day + 2].map((near) => wall - offsetAt(timeZone, near * DAY));
  return byOffset.find((ms) => ms + offsetAt(timeZone, ms) === wall) ?? byOffset[0];
}

/** Days are counted from 1970. */
export const dateOf = (day) => new Date(day * DAY).toISOString().slice(0, 10);
export const dayOf = (ms) => Math.floor(ms / DAY);

/** The days of 2027 around which the zone's clocks change. */
export function daysNearClockChanges(timeZone) {
  const days = Array.from({ length: 365 }, (_, index) => dayOf(Date.parse('2027-01-01')) + index);
  return days.filter(
    (day) => offsetAt(timeZone, (day - 1) * DAY) !== offsetAt(timeZone, (day + 2) * DAY),
  );
}

export class ExpectedSeries {
  /** Day → `{ status, dueAt }`. */
  tasks = new Map();
  lastDay = -Infinity;

  /** `settings` has the series' schedule and `active`, with the team's time zone and closed days. */
  constructor(settings, now) {
    Object.assign(this, { settings, now });
  }

  timeOn(day) {
    return instantOf(this.settings.timezone, day, this.settings.timeOfDay);
  }

  runsOn(day) {
    const { active, kind, weekdays, startsOn, closedFrom, closedUntil } = this.settings;
    const date = dateOf(day);
    const isClosed = closedFrom && closedFrom <= date && date <= closedUntil;
    // 1 January 1970 was a Thursday.
    const isChosen = kind === 'daily' || weekdays.includes(((day + 3) % 7) + 1);
    return active && isChosen && !isClosed && !(startsOn && date < startsOn);
  }

  /** The days up to `lastWanted` that are still to run, in order. */
  daysAhead(lastWanted) {
    const days = [];
    for (let day = Math.max(this.lastDay + 1, dayOf(this.now) - 2); day <= lastWanted; day += 1)
      if (this.runsOn(day) && this.timeOn(day) > this.now) days.push(day);
    return days;
  }

  catchUp(now) {
    const due = this.daysAhead(dayOf(now) + 2).filter((day) => this.timeOn(day) <= now);
    this.now = now;
    if (due.length === 0) return;
    this.lastDay = due.at(-1);
    this.replaceEarlier();
    for (const day of due) this.ensure(day, day === this.lastDay ? 'open' : 'missed');
  }

  replaceEarlier() {
    for (const [day, task] of this.settings.replaceUnfinished ? this.tasks : []) {
      if (task.status === 'open' && day < this.lastDay && task.dueAt <= this.now)
        task.status = 'missed';
    }
  }

  ensure(day, status, dueAt = this.timeOn(day)) {
    if (!this.tasks.has(day)) this.tasks.set(day, { status, dueAt });
  }

  change(changes, now) {
    this.catchUp(now);
    const early = [...this.tasks].filter(([, task]) => task.status === 'open' && task.dueAt > now);
    const oldTimes = new Map(this.daysAhead(dayOf(now) + 3).map((day) => [day, this.timeOn(day)]));
    for (const [day, task] of early) {
      oldTimes.set(day, task.dueAt);
      this.lastDay = Math.min(this.lastDay, day - 1);
    }

    this.settings = { ...this.settings, ...changes };

    for (const [day, task] of early) {
      if (!this.runsOn(day)) this.tasks.delete(day);
      else if (this.timeOn(day) > now) task.dueAt = this.timeOn(day);
    }
    for (const [day, oldTime] of oldTimes) {
      if (!this.runsOn(day) || this.timeOn(day) > now) continue;
      this.ensure(day, 'open', oldTime);
      this.lastDay = Math.max(this.lastDay, day);
      this.replaceEarlier();
    }
  }

  /** Each task as "date status due time", in order. */
  lines() {
    return [...this.tasks]
      .map(
        ([day, { status, dueAt }]) => `${dateOf(day)} ${status} ${new Date(dueAt).toISOString()}`,
      )
      .sort();
  }
}
