import { roundSchema } from '@league/api';
import { useNavigate, useSearch } from '@tanstack/react-router';
import * as z from 'zod';

export const roundSearchSchema = z.object({ round: roundSchema.optional().catch(undefined) });

/** The `round` search parameter of a route with `roundSearchSchema`, and its setter. */
export function useRoundSearch(): [number | undefined, (round: number) => void] {
  const search = useSearch({ strict: false });
  const navigate = useNavigate();
  const selectRound = (round: number): void =>
    void navigate({ to: '.', search: { round }, replace: true, resetScroll: false });
  return [search.round, selectRound];
}
