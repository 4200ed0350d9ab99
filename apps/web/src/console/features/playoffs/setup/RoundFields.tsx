import { LEVEL_TIE_RULES, MIN_THIRD_PLACE_TEAM_COUNT, type LevelTieRule } from '@league/domain';
import { formatKnockoutRoundName, formatLegName } from '@league/locales';
import {
  Checkbox,
  Grid,
  NativeSelect,
  Paper,
  SimpleGrid,
  Stack,
  TextInput,
  Title,
} from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../ui/PageHeader';
import { VenueInput } from '../../venues/VenueInput';
import {
  findThirdPlaceLeg,
  listDraftRounds,
  type DraftFieldsProps,
  type DraftLeg,
  type DraftRound,
  type LegFields,
  type RoundRules,
} from './knockout-draft';

interface LegInputsProps extends DraftFieldsProps {
  leg: DraftLeg;
  dateLabel?: string;
}

function LegInputs({ leg, dateLabel, draft: { legChanges }, onChange }: LegInputsProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const changeLeg = (changes: Partial<LegFields>): void =>
    onChange({ legChanges: { ...legChanges, [leg.key]: { ...legChanges[leg.key], ...changes } } });
  return (
    <Grid>
      <Grid.Col span={{ base: 12, xs: 4 }}>
        <TextInput
          type="date"
          label={dateLabel ?? t('form.date')}
          value={leg.date}
          error={!leg.date && t('common:required')}
          onChange={(event) => changeLeg({ date: event.target.value })}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 12, xs: 3 }}>
        <TextInput
          type="time"
          label={t('kickoff')}
          value={leg.time}
          error={!leg.time && t('common:required')}
          onChange={(event) => changeLeg({ time: event.target.value })}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 12, xs: 5 }}>
        <VenueInput value={leg.venue} onChange={(venue) => changeLeg({ venue })} />
      </Grid.Col>
    </Grid>
  );
}

function RoundRuleInputs({
  round,
  draft: { roundChanges },
  onChange,
}: DraftFieldsProps & { round: DraftRound }): ReactNode {
  const { t } = useTranslation('playoffs');
  const { teamCount } = round;
  const changeRound = (changes: Partial<RoundRules>): void =>
    onChange({
      roundChanges: { ...roundChanges, [teamCount]: { ...roundChanges[teamCount], ...changes } },
    });
  return (
    <Stack gap="sm">
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label={t('setup.legCount')}
          data={[
            { value: '1', label: t('setup.oneLeg') },
            { value: '2', label: t('setup.twoLegs') },
          ]}
          value={round.legCount}
          onChange={(event) => changeRound({ legCount: Number(event.target.value) })}
        />
        <NativeSelect
          label={t('setup.levelTieRule')}
          data={LEVEL_TIE_RULES.map((value) => ({ value, label: t(`setup.${value}`) }))}
          value={round.levelTieRule}
          onChange={(event) => changeRound({ levelTieRule: event.target.value as LevelTieRule })}
        />
      </SimpleGrid>
      {round.canReseed && (
        <Checkbox
          label={t('setup.reseed')}
          checked={round.isReseeded}
          onChange={(event) => changeRound({ isReseeded: event.target.checked })}
        />
      )}
    </Stack>
  );
}

interface RoundCardProps {
  name: string;
  ruleInputs: ReactNode;
  /** The inputs of its legs. */
  children: ReactNode;
}

function RoundCard({ name, ruleInputs, children }: RoundCardProps): ReactNode {
  return (
    <Paper p="md" role="group" aria-label={name}>
      <Title order={3} className="numeral" fz={22} mb="xs">
        {name}
      </Title>
      <Grid>
        <Grid.Col span={{ base: 12, lg: 5 }}>{ruleInputs}</Grid.Col>
        {children && (
          <Grid.Col span={{ base: 12, lg: 7 }}>
            <Stack gap="sm">{children}</Stack>
          </Grid.Col>
        )}
      </Grid>
    </Paper>
  );
}

export function RoundFields(props: DraftFieldsProps): ReactNode {
  const { t, i18n } = useTranslation(['playoffs', 'match']);
  const { draft, onChange } = props;
  const thirdPlaceLeg = findThirdPlaceLeg(draft);
  return (
    <>
      <SectionHeader title={t('setup.rounds')} subtitle={t('setup.roundsHint')} />
      {listDraftRounds(draft).map((round) => (
        <RoundCard
          key={round.teamCount}
          name={formatKnockoutRoundName(i18n, round.teamCount)}
          ruleInputs={<RoundRuleInputs round={round} {...props} />}
        >
          {round.legs.map((leg, index) => (
            <LegInputs
              key={leg.key}
              leg={leg}
              dateLabel={round.legCount > 1 ? formatLegName(i18n, index + 1) : undefined}
              {...props}
            />
          ))}
        </RoundCard>
      ))}
      {draft.teamCount >= MIN_THIRD_PLACE_TEAM_COUNT && (
        <RoundCard
          name={t('match:round.thirdPlace')}
          ruleInputs={
            <Checkbox
              label={t('setup.thirdPlace')}
              checked={draft.hasThirdPlace}
              onChange={(event) => onChange({ hasThirdPlace: event.target.checked })}
            />
          }
        >
          {thirdPlaceLeg && <LegInputs leg={thirdPlaceLeg} {...props} />}
        </RoundCard>
      )}
    </>
  );
}
