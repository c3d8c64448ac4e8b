// Ana, Ben and Cleo take turns daily at 08:00, from Monday 4 January 2027.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { assigneeIdsOf, HOUR_MS } from '../src/index.js';
import { Board, MEMBERS } from './support/board.js';

const day = (number) => `2027-01-${String(number).padStart(2, '0')}`;
const finishMonday = (board) => board.actOnDate('ana', 'task.done', day(4));

function pauseUntil(board, time) {
  board.actOnSeries('pause');
  board.at(time).actOnSeries('resume');
}

// What happens, and then the next three upcoming days of the month with whose they are.
const CASES = {
  'nothing happens': [() => {}, '4 ana, 5 ben, 6 cleo'],
  'a day is skipped': [
    (board) => board.actOnDate('mara', 'task.delete', day(5)),
    '4 ana, 6 cleo, 7 ana',
  ],
  'a day is finished early': [finishMonday, '5 ben, 6 cleo, 7 ana'],
  'days are missed': [(board) => board.at('2027-01-05T09:00Z').runJob(), '6 cleo, 7 ana, 8 ben'],
  'days are closed': [
    (board) => board.changeCalendar({ closedFrom: day(5), closedUntil: day(6) }),
    '4 ana, 7 ben, 8 cleo',
  ],
  'the series rests': [(board) => pauseUntil(board, '2027-01-05T09:00Z'), '6 ana, 7 ben, 8 cleo'],
  'the order changes': [
    (board) => board.editSeries({ template: { assigneeIds: ['cleo', 'ben', 'ana'] } }),
    '4 ana, 5 cleo, 6 ben',
  ],
  'the next person leaves': [(board) => board.remove('ana'), '4 ben, 5 cleo, 6 ben'],
  'all but one leave': [
    (board) => ['ana', 'ben'].forEach((id) => board.remove(id)),
    '4 cleo, 5 cleo, 6 cleo',
  ],
  'the time moves into the past and back, twice': [
    (board) =>
      ['05:00', '09:00', '04:00', '10:00'].forEach((timeOfDay) => board.editSeries({ timeOfDay })),
    '5 ben, 6 cleo, 7 ana',
  ],
};

// Ana has had her turn, so Ben is next whatever follows.
const AFTER_FINISHING_EARLY = {
  'a short pause': [(board) => pauseUntil(board, '2027-01-04T07:00Z'), '5 ben, 6 cleo, 7 ana'],
  'a long pause': [(board) => pauseUntil(board, '2027-01-06T07:00Z'), '6 ben, 7 cleo, 8 ana'],
  'a time that has passed': [
    (board) => board.editSeries({ timeOfDay: '05:00' }),
    '5 ben, 6 cleo, 7 ana',
  ],
  'other weekdays': [
    (board) => board.editSeries({ kind: 'weekly', weekdays: [2, 3, 4] }),
    '5 ben, 6 cleo, 7 ana',
  ],
  'her leaving': [(board) => board.remove('ana'), '5 ben, 6 cleo, 7 ben'],
};

function boardTakingTurns() {
  const board = new Board();
  board.createSeries({ takeTurns: true, template: { assigneeIds: MEMBERS } });
  return board;
}

function turnsAfter(...happenings) {
  const board = boardTakingTurns();
  happenings.forEach((happen) => happen(board));
  return board.series.upcoming
    .slice(0, 3)
    .map(({ date, assigneeIds }) => `${Number(date.slice(8))} ${assigneeIds}`)
    .join(', ');
}

for (const [name, [happen, expected]] of Object.entries(CASES))
  test(`turns when ${name}`, () => assert.equal(turnsAfter(happen), expected));

for (const [name, [happen, expected]] of Object.entries(AFTER_FINISHING_EARLY)) {
  test(`a turn that was finished early stays used after ${name}`, () =>
    assert.equal(turnsAfter(finishMonday, happen), expected));
}

test('each task goes to the person who was shown for its day', () => {
  const board = boardTakingTurns();
  for (const { date, dueAt, assigneeIds } of board.series.upcoming) {
    board.at(dueAt).runJob();
    assert.deepEqual(assigneeIdsOf(board.taskOn(date)), assigneeIds);
  }
});

test('an early task that is withdrawn gives its turn back', () => {
  const accept = (board) => board.actOnDate('ana', 'task.accept', day(4));
  const rest = (board) => pauseUntil(board, '2027-01-05T07:00Z');
  assert.equal(turnsAfter(accept, rest), '5 ana, 6 ben, 7 cleo');
});
