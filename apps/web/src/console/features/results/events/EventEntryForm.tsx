import { organizerEventSchema, type MatchPlayer, type MatchReview } from '@league/api';
import {
  parseMatchMinute,
  PLAYER_EVENT_TYPES,
  TEAM_SIDES,
  type PlayerEventType,
  type TeamSide,
} from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { Button, Group, NativeSelect, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamedEvent } from './use-event-draft';

type NumberField = 'shirtNumber' | 'shirtNumberIn';

interface EntryValues extends Record<NumberField, string> {
  minute: string;
  side: TeamSide;
  type: PlayerEventType;
}

const EMPTY_FIELDS = { minute: '', shirtNumber: '', shirtNumberIn: '' };

function parseShirtNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** One line of a paper sheet. Enter adds it and returns to the minute, ready for the next. */
export function EventEntryForm({
  review,
  onAdd,
}: {
  review: MatchReview;
  onAdd(event: NamedEvent): void;
}): ReactNode {
  const { t, i18n } = useTranslation(['matchSheet', 'match', 'common']);
  const form = useForm<EntryValues>({
    initialValues: { ...EMPTY_FIELDS, side: 'home', type: 'goal' },
  });
  const { values } = form;
  const isSubstitution = values.type === 'sub';

  function findPlayer(shirtNumber: number | null): MatchPlayer | undefined {
    return review.rosters[values.side].find((player) => player.shirtNumber === shirtNumber);
  }

  function addEvent(): void {
    const parsed = organizerEventSchema.safeParse({
      ...parseMatchMinute(values.minute, review.league.halfLengthMinutes),
      type: values.type,
      teamId: review[`${values.side}Team`].id,
      shirtNumber: parseShirtNumber(values.shirtNumber),
      shirtNumberIn: isSubstitution ? parseShirtNumber(values.shirtNumberIn) : null,
    });
    if (!parsed.success) {
      const invalidFields = parsed.error.issues.map((issue) => issue.path[0]);
      return form.setErrors({
        minute: invalidFields.includes('minute') && t('entry.minuteInvalid'),
        shirtNumber: invalidFields.includes('shirtNumber') && t('entry.numberInvalid'),
        shirtNumberIn: invalidFields.includes('shirtNumberIn') && t('entry.numberInInvalid'),
      });
    }
    const player = findPlayer(parsed.data.shirtNumber);
    const incomingPlayer = findPlayer(parsed.data.shirtNumberIn);
    onAdd({
      ...parsed.data,
      playerId: player?.playerId ?? null,
      playerName: player?.displayName ?? null,
      incomingPlayerId: incomingPlayer?.playerId ?? null,
      incomingPlayerName: incomingPlayer?.displayName ?? null,
    });
    form.setValues(EMPTY_FIELDS);
    form.getInputNode('minute')?.focus();
  }

  function renderNumberInput(field: NumberField, label: string): ReactNode {
    const player = findPlayer(parseShirtNumber(values[field]));
    const holder = player
      ? formatPlayerName(i18n, player.displayName, player.shirtNumber)
      : t('entry.notInSquad');
    return (
      <TextInput
        label={label}
        description={values[field] !== '' && !form.errors[field] && holder}
        inputWrapperOrder={['label', 'input', 'description', 'error']}
        inputMode="numeric"
        maxLength={2}
        flex="1 1 84px"
        {...form.getInputProps(field)}
      />
    );
  }

  return (
    <form noValidate autoComplete="off" onSubmit={form.onSubmit(addEvent)}>
      <Title order={3}>{t('entry.title')}</Title>
      <Text size="xs" c="dimmed" visibleFrom="sm">
        {t('entry.hint')}
      </Text>
      <Group gap={8} mt="xs" align="flex-start">
        <TextInput label={t('entry.minute')} flex="1 1 64px" {...form.getInputProps('minute')} />
        <NativeSelect
          label={t('entry.team')}
          flex="3 1 140px"
          data={TEAM_SIDES.map((side) => ({ value: side, label: review[`${side}Team`].name }))}
          {...form.getInputProps('side')}
        />
        <NativeSelect
          label={t('entry.type')}
          flex="2 1 130px"
          data={PLAYER_EVENT_TYPES.map((type) => ({
            value: type,
            label: t(`entry.types.${type}`),
          }))}
          {...form.getInputProps('type')}
        />
        {renderNumberInput('shirtNumber', t(isSubstitution ? 'entry.numberOut' : 'number'))}
        {isSubstitution && renderNumberInput('shirtNumberIn', t('entry.numberIn'))}
        <Button
          type="submit"
          variant="light"
          w={{ base: '100%', sm: 'auto' }}
          mt={{ base: 4, sm: 25 }}
        >
          {t('common:add')}
        </Button>
      </Group>
    </form>
  );
}
