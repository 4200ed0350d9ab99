import { normalizeValue } from './text';

export type WalkoverOutcome = 'home_walkover' | 'away_walkover' | 'double_forfeit';

const WALKOVER =
  /\b(w ?[./-]? ?o|walk[ -]?over|forfeit(ed)?|no[ -]show|default|incomp(arecencia)?|no (presentados?|se present(o|aron))|n\.? ?p)\b/;
const REFEREE = /\b(ref(eree)?|arbitr(o|a|al)|colegiad[oa])\b/;
const BOTH_TEAMS = /\b(double|doble|both|ambos)\b/;
const NEITHER_TEAM = /\bneither team appeared\b/;
// English names the winner ("Home walkover", "H - W") and Spanish the absent team.
const HOME_WINS =
  /^h ?w\b|\bh ?- ?w\b|\bhwo\b|\bhome walk[ -]?over\b|\bincomparecencia (del? )?(equipo )?visitante\b/;
const AWAY_WINS =
  /^a ?w\b|\ba ?- ?w\b|\bawo\b|\baway walk[ -]?over\b|\bincomparecencia (del? )?(equipo )?local\b/;

/** The walkover that `text` states in words. `unspecified` leaves the winner to the score. */
export function readWalkover(text: string): WalkoverOutcome | 'unspecified' | null {
  const value = normalizeValue(text);
  if (HOME_WINS.test(value)) return 'home_walkover';
  if (AWAY_WINS.test(value)) return 'away_walkover';
  if (NEITHER_TEAM.test(value)) return 'double_forfeit';
  if (!WALKOVER.test(value) || REFEREE.test(value)) return null;
  return BOTH_TEAMS.test(value) ? 'double_forfeit' : 'unspecified';
}
