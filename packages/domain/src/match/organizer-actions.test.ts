import { expect, test } from 'vitest';
import {
  canConfirmOnSave,
  getAttentionReason,
  listOrganizerActions,
  listRowActions,
} from './organizer-actions';

const KICKOFF_AT = '2027-01-09T09:00:00Z';
const MATCH = {
  status: 'scheduled',
  kickoffAt: KICKOFF_AT,
  periodStartedAt: null,
  halfLengthMinutes: 45,
  referee: {},
};

const addMinutes = (minutes) => Date.parse(KICKOFF_AT) + minutes * 60_000;

test.each([
  { status: 'scheduled', elapsedMinutes: 120, expectedReason: null },
  { status: 'scheduled', elapsedMinutes: 140, expectedReason: 'missing_report' },
  { status: 'live', elapsedMinutes: 140, expectedReason: 'missing_report' },
  { status: 'finished', elapsedMinutes: 105, expectedReason: 'missing_report' },
  { status: 'reported', elapsedMinutes: 105, expectedReason: 'reported' },
  { status: 'confirmed', elapsedMinutes: 140, expectedReason: null },
  { status: 'postponed', elapsedMinutes: 140, expectedReason: null },
])(
  'returns $expectedReason for a $status match $elapsedMinutes minutes after kickoff',
  ({ status, elapsedMinutes, expectedReason }) => {
    expect(getAttentionReason({ ...MATCH, status }, addMinutes(elapsedMinutes))).toBe(
      expectedReason,
    );
  },
);

test('does not call a match overdue that started two hours late', () => {
  const match = { ...MATCH, status: 'live', periodStartedAt: '2027-01-09T11:00:00Z' };

  expect(getAttentionReason(match, addMinutes(140))).toBeNull();
});

test('returns conflict for a confirmed match with a conflict', () => {
  const match = { ...MATCH, status: 'confirmed', hasConflict: true };

  expect(getAttentionReason(match, addMinutes(140))).toBe('conflict');
});

test('does not offer confirm while a conflict is open', () => {
  const actions = listOrganizerActions({ ...MATCH, status: 'reported', hasConflict: true });

  expect(actions).not.toContain('confirm');
});

test.each([
  [{ status: 'reported' }, true],
  [{ status: 'reported', hasConflict: true }, false],
  [{ status: 'live' }, false],
  [{ status: 'confirmed' }, false],
])('offering postpone for %j is %s', (fields, expected) => {
  expect(listOrganizerActions({ ...MATCH, ...fields }).includes('postpone')).toBe(expected);
});

test('does not offer a reminder without a referee', () => {
  const match = { ...MATCH, referee: null, attentionReason: 'missing_report' };

  expect(listOrganizerActions(match)).not.toContain('remind_referee');
});

test.each([
  [{}, 'confirm'],
  [{ outcome: 'abandoned' }, 'review'],
  [{ redCardCount: 1 }, 'review'],
  [{ report: { notes: 'Floodlights failed' } }, 'review'],
  [{ flags: [{ type: 'unknown_number' }] }, 'review'],
])('gives a reported match with %j the main action %s', (fields, expectedAction) => {
  const match = {
    attentionReason: 'reported',
    redCardCount: 0,
    report: { notes: '' },
    flags: [],
    ...fields,
  };

  expect(listRowActions(match).filter((row) => row.isPrimary)).toMatchObject([
    { action: expectedAction },
  ]);
});

test.each([
  ['edit_events', { status: 'scheduled' }, true],
  ['edit_score', { status: 'confirmed' }, true],
  ['edit_score', { status: 'live' }, false],
  ['enter_result', { status: 'live' }, true],
  ['enter_result', { status: 'reported', hasConflict: true }, false],
])('canConfirmOnSave for %s of %j is %s', (edit, match, expected) => {
  expect(canConfirmOnSave(match, edit)).toBe(expected);
});
