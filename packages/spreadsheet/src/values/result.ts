import { getWalkoverOutcome } from '@league/domain';
import { ParseError } from '../import-error';
import { isAbsent, normalizeValue, readInteger, removeRemarks } from './text';
import { readWalkover, type WalkoverOutcome } from './walkover';

type UnplayedStatus = 'scheduled' | 'postponed' | 'cancelled';

export interface ParsedResult {
  /** `confirmed` when the row has a score or a walkover. */
  status: UnplayedStatus | 'confirmed';
  outcome: 'played' | WalkoverOutcome;
  homeScore: number | null;
  awayScore: number | null;
}

interface ResultCells {
  score: string;
  homeScore: string;
  awayScore: string;
  status: string;
  date: string;
  time: string;
}

const POSTPONED =
  /^(p|p ?- ?p|ppd?|pstp?|post|apl|aplaz|susp)\.?$|^(postp|suspended|aplazad|pospuest|postergad|suspendid)/;
const CANCELLED = /^(c ?- ?c|canc|void)\.?$|^(cancell?ed|cancelad|anulad)/;
const NOT_PLAYED =
  /^(vs?\.?|x|x ?- ?x|ns|scheduled|timed|fixture|upcoming|pending|unplayed|incomplete|not (played|started)|live|in play|half-? ?time|abandoned|abd\.?|a ?- ?a|programad[oa]|pendiente|previsto|proximo|(por|sin) (jugar|disputar|comenzar)(se)?|no (jugado|disputado|iniciado)|en (juego|directo|vivo|curso)|descanso)$/;
const NEGATIVE_FLAG = /^(false|falso|no|n|0)$/;
const CHECK_MARK = /^[xv]$/;

const SHOOTOUT =
  /^\d+ ?[-:] ?\d+ ?pen[a-z]*\.?(?=.*\d)|(?<=\d[^\d]+)\b\d+ ?[-:] ?\d+ (on |en )?pen.*$|\bpen[a-z]*[.: ]*\d+ ?[-:] ?\d+$/;
const SCORE = /^(?:[a-z][^\d]*)?(\d{1,3}) ?(?:-+|[:x/_]|a|to) ?(\d{1,3})(?:[ ,a-z][^\d]*)?$/;

/** The status that a word in place of a score, date or time stands for. */
export function readUnplayedStatus(cell: string): UnplayedStatus | null {
  const text = normalizeValue(cell).replace(/^[([](.*)[)\]]$/, '$1');
  if (POSTPONED.test(text)) return 'postponed';
  if (CANCELLED.test(text)) return 'cancelled';
  return NOT_PLAYED.test(text) ? 'scheduled' : null;
}

/** A status column holds either a status or a "played" flag. */
function readStatusCell(cell: string): UnplayedStatus | null {
  const text = normalizeValue(cell);
  if (CHECK_MARK.test(text)) return null;
  return NEGATIVE_FLAG.test(text) ? 'scheduled' : readUnplayedStatus(cell);
}

/** The final score of "2-1", "2 : 1", "2–1 (1–0)" or "1-1 aet, 4-3 pens"; otherwise null. */
export function readScore(cell: string): [home: number, away: number] | null {
  const text = removeRemarks(normalizeValue(cell)).replace(SHOOTOUT, '');
  const match = SCORE.exec(text.replace(/ +/g, ' ').trim());
  return match && [Number(match[1]), Number(match[2])];
}

export function readGoalCount(cell: string): number | null {
  return readInteger(removeRemarks(cell));
}

function hasNoScore(cell: string): boolean {
  return isAbsent(removeRemarks(cell)) || readUnplayedStatus(cell) !== null;
}

function getScoreText({ score, homeScore, awayScore }: ResultCells): string {
  const goalCells = [homeScore, awayScore];
  return goalCells.every(hasNoScore)
    ? score
    : goalCells.map((cell) => readGoalCount(cell) ?? cell).join(' : ');
}

function parseScore(cells: ResultCells): [number, number] | null {
  const text = getScoreText(cells);
  if (hasNoScore(text)) return null;
  const goals = readScore(text);
  if (!goals) {
    const message = `score must be two goal counts such as 2-1, received "${text}"`;
    throw new ParseError('invalid_score', message, text.trim());
  }
  return goals;
}

/** Null unless a result cell names a walkover, whose words and score must agree on the winner. */
function parseWalkover(cells: ResultCells): ParsedResult | null {
  const text = [cells.score, cells.homeScore, cells.awayScore, cells.status]
    .filter(Boolean)
    .join(' ');
  const statedOutcome = readWalkover(text);
  const statuses = [cells.score, cells.status].map(readUnplayedStatus);
  if (!statedOutcome || statuses.includes('postponed') || statuses.includes('cancelled'))
    return null;

  const [homeScore, awayScore] = readScore(getScoreText(cells)) ?? [0, 0];
  const outcome = getWalkoverOutcome({ homeScore, awayScore });
  if (outcome && (statedOutcome === 'unspecified' || statedOutcome === outcome)) {
    return { status: 'confirmed', outcome, homeScore, awayScore };
  }
  if (!outcome && statedOutcome !== 'unspecified') {
    return { status: 'confirmed', outcome: statedOutcome, homeScore: null, awayScore: null };
  }
  const message = `a walkover must name one winner, as in "3-0 W.O.", received "${text}"`;
  throw new ParseError('missing_walkover_winner', message, text);
}

/** The status column outranks the score, because files hold 0-0 for a match not yet played. */
export function parseResult(cells: ResultCells): ParsedResult {
  const walkover = parseWalkover(cells);
  if (walkover) return walkover;

  const statedStatus = readStatusCell(cells.status);
  const goals = statedStatus ? null : parseScore(cells);
  if (goals)
    return { status: 'confirmed', outcome: 'played', homeScore: goals[0], awayScore: goals[1] };

  const markers = [cells.score, cells.homeScore, cells.date, cells.time].map(readUnplayedStatus);
  const status = [statedStatus, ...markers].find((marker) => marker && marker !== 'scheduled');
  return { status: status ?? 'scheduled', outcome: 'played', homeScore: null, awayScore: null };
}
