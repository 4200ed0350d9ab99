import type { MatchReview } from '@league/api';
import { findSecondYellowIds, formatMatchMinute } from '@league/domain';
import { formatEventPlayers, joinDetails } from '@league/locales';
import { ActionIcon, Badge, Box, Divider, Group, Paper, Text } from '@mantine/core';
import { Trash2, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../../shared/Crest';
import { EventIcon } from '../../../../shared/EventIcon';
import { SectionHeader } from '../../../ui/PageHeader';
import { EventEntryForm } from './EventEntryForm';
import { SaveDraftForm } from './SaveDraftForm';
import type { EventDraft, EventLine } from './use-event-draft';

interface EventRowProps {
  review: MatchReview;
  line: EventLine;
  isSecondYellow: boolean;
  onToggle(): void;
}

function EventRow({ review, line, isSecondYellow, onToggle }: EventRowProps): ReactNode {
  const { t, i18n } = useTranslation(['matchSheet', 'match']);
  const team = line.teamId === review.homeTeam.id ? review.homeTeam : review.awayTeam;
  const type = isSecondYellow ? 'second_yellow' : line.type;
  const typeName = t(`match:event.${type}`);
  const minute = formatMatchMinute(line);
  const isDeleted = line.state === 'deleted';
  return (
    <Group component="li" gap={10} py={6} wrap="nowrap">
      <Text className="numeral" fz={18} c="dimmed" miw={46}>
        {minute}
      </Text>
      <EventIcon type={type} />
      <Box flex={1} miw={0} td={isDeleted ? 'line-through' : undefined}>
        <Text size="sm" fw={600} c={isDeleted ? 'dimmed' : undefined}>
          {formatEventPlayers(i18n, line)}
        </Text>
        <Text size="xs" c="dimmed">
          {joinDetails(typeName, team.name)}
        </Text>
      </Box>
      {line.state === 'added' && <Badge size="md">{t('entry.isNew')}</Badge>}
      <Group visibleFrom="xs">
        <Crest team={team} />
      </Group>
      <ActionIcon
        aria-label={t(isDeleted ? 'entry.restore' : 'entry.delete', {
          event: `${typeName} ${minute}`,
        })}
        onClick={onToggle}
      >
        {isDeleted ? <Undo2 size={16} /> : <Trash2 size={16} />}
      </ActionIcon>
    </Group>
  );
}

/** The match's goals, cards and substitutions. Changes collect in a draft and are saved together. */
export function EventEditor({
  review,
  draft,
}: {
  review: MatchReview;
  draft: EventDraft;
}): ReactNode {
  const { t } = useTranslation('review');
  const { lines } = draft;
  const secondYellowIds = findSecondYellowIds(lines.filter((line) => line.state !== 'deleted'));
  return (
    <>
      <SectionHeader title={t('events')} />
      <Paper p="md" pt={10}>
        {lines.length === 0 && (
          <Text size="sm" c="dimmed" py={6}>
            {t('noEvents')}
          </Text>
        )}
        <Box component="ul" aria-label={t('events')} m={0} p={0}>
          {lines.map((line) => (
            <EventRow
              key={line.id}
              review={review}
              line={line}
              isSecondYellow={secondYellowIds.has(line.id)}
              onToggle={() => draft.toggleLine(line)}
            />
          ))}
        </Box>
        <Divider mt={10} mb="md" color="var(--color-border)" />
        <EventEntryForm review={review} onAdd={draft.addEvent} />
      </Paper>
      {draft.hasChanges && <SaveDraftForm review={review} draft={draft} />}
    </>
  );
}
