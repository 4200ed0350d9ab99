import { zodResolver } from '@hookform/resolvers/zod';
import { createPlayerEndpoint, shirtNumberSchema } from '@league/api';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

const playerFormSchema = createPlayerEndpoint.body.extend({
  shirtNumber: z.string().transform(Number).pipe(shirtNumberSchema),
});

export type PlayerValues = z.output<typeof playerFormSchema>;
export type PlayerForm = UseFormReturn<z.input<typeof playerFormSchema>, unknown, PlayerValues>;

export function usePlayerForm(displayName?: string | null, shirtNumber?: number): PlayerForm {
  return useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: { displayName: displayName ?? '', shirtNumber: String(shirtNumber ?? '') },
  });
}
