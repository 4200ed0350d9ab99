import { dateSchema, type SchedulePlan } from '@league/api';
import { getMatchDurationMinutes, LIMITS } from '@league/domain';
import { Button, Paper, Stack } from '@mantine/core';
import { Plus, TriangleAlert } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { Banner } from '../../../ui/Banner';
import { createValidator } from '../../../ui/create-validator';
import { SectionHeader } from '../../../ui/PageHeader';
import {
  appendSlotRow,
  createPlanDraft,
  findOverbookedVenue,
  listSlots,
  type DraftDefaults,
  type SlotRow,
} from './plan-draft';
import { PlanPreview } from './PlanPreview';
import { SeasonFields } from './SeasonFields';
import { SlotRowFields } from './SlotRowFields';

interface PlanEditorProps {
  publishedPlan: SchedulePlan | null;
  teamCount: number;
  venueNames: string[];
  onPublished(): void;
}

export function PlanEditor({
  publishedPlan,
  teamCount,
  venueNames,
  onPublished,
}: PlanEditorProps): ReactNode {
  const { t } = useTranslation(['scheduleGenerator', 'common']);
  const { timeZone, halfLengthMinutes } = useLeague();
  const durationMinutes = getMatchDurationMinutes(halfLengthMinutes);
  const defaults: DraftDefaults = {
    teamCount,
    durationMinutes,
    venueNames,
    formatVenueName: (number) => t('defaultVenue', { number }),
  };
  const [draft, setDraft] = useState(() => createPlanDraft(publishedPlan, timeZone, defaults));
  const plan = useMemo(() => {
    const { rows, ...fields } = draft;
    return { ...fields, slots: listSlots(rows) };
  }, [draft]);
  const { rows } = draft;
  const setRows = (nextRows: SlotRow[]): void => setDraft({ ...draft, rows: nextRows });
  const startDateError = createValidator(dateSchema, t('common:required'))(draft.startDate);
  const overbookedVenue = findOverbookedVenue(plan.slots, durationMinutes);

  return (
    <Stack>
      <SeasonFields draft={draft} startDateError={startDateError} onChange={setDraft} />
      <SectionHeader
        title={t('slotsTitle')}
        subtitle={t('slotSummary', { count: plan.slots.length, minutes: durationMinutes })}
      />
      <Paper p="md">
        <Stack gap="sm">
          {rows.map((row, index) => (
            <SlotRowFields
              key={index}
              row={row}
              hasLabels={index === 0}
              venueNames={venueNames}
              onChange={(changedRow) =>
                setRows(rows.map((other) => (other === row ? changedRow : other)))
              }
              onRemove={() => setRows(rows.filter((other) => other !== row))}
            />
          ))}
          <Button
            variant="light"
            mr="auto"
            leftSection={<Plus size={16} />}
            disabled={plan.slots.length >= LIMITS.weeklySlots}
            onClick={() => setRows(appendSlotRow(rows, defaults))}
          >
            {t('addRow')}
          </Button>
        </Stack>
      </Paper>
      {overbookedVenue && (
        <Banner color="yellow" icon={TriangleAlert}>
          {t('overlap', { venue: overbookedVenue, minutes: durationMinutes })}
        </Banner>
      )}
      {!startDateError && <PlanPreview plan={plan} onPublished={onPublished} />}
    </Stack>
  );
}
