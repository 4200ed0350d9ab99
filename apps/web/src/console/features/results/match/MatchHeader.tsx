import type { MatchReview, TeamSummary } from '@league/api';
import { hasMatchStarted, listOrganizerActions } from '@league/domain';
import { formatMatchStatus, formatMatchName, formatRoundName, joinDetails } from '@league/locales';
import { getKitGradient } from '@league/theme';
import { Button, Group, Menu, Paper, Stack, Text } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { Check, ChevronDown, Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../../shared/Crest';
import { TextLink } from '../../../ui/links';
import { PageHeader } from '../../../ui/PageHeader';
import { ActionMenuItems } from '../actions/ActionMenuItems';
import { useMatchActions } from '../actions/use-match-actions';

function ScoreboardTeam({ team }: { team: TeamSummary }): ReactNode {
  return (
    <Stack flex={1} miw={0} maw={260} align="center" gap={8}>
      <Crest team={team} size={64} isOnKit />
      <Text fw={600} maw="100%">
        {team.name}
      </Text>
    </Stack>
  );
}

function Scoreboard({ review }: { review: MatchReview }): ReactNode {
  const { i18n } = useTranslation();
  const colors = getKitGradient(review.homeTeam.kit, review.awayTeam.kit);
  return (
    <Paper
      px="xs"
      py="lg"
      ta="center"
      c="var(--color-on-kit)"
      bg={`linear-gradient(100deg, ${colors.join()})`}
    >
      <Group justify="center" align="flex-start" gap="xs" wrap="nowrap">
        <ScoreboardTeam team={review.homeTeam} />
        <Stack gap={0} maw="40%">
          <Text className="numeral" fz={{ base: 48, sm: 72 }} lh="72px">
            {hasMatchStarted(review.status) ? `${review.homeScore}–${review.awayScore}` : '–'}
          </Text>
          <Text size="sm" fw={500}>
            {formatMatchStatus(i18n, review)}
          </Text>
        </Stack>
        <ScoreboardTeam team={review.awayTeam} />
      </Group>
    </Paper>
  );
}

export function MatchHeader({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['results', 'matchSheet', 'review', 'common']);
  const navigate = useNavigate();
  const { startAction, getPendingAction, modal } = useMatchActions();
  const params = { leagueId: review.league.id, matchId: review.id };
  const actions = listOrganizerActions(review);
  const scoreAction = actions.includes('edit_score') ? 'edit_score' : 'enter_result';
  const menuActions = actions.filter((action) => action !== 'confirm' && action !== scoreAction);

  return (
    <>
      <PageHeader
        title={formatMatchName(i18n, review)}
        subtitle={
          <TextLink
            inherit
            to="/leagues/$leagueId/results"
            params={params}
            search={{ round: review.round }}
          >
            {joinDetails(t('title'), formatRoundName(i18n, review))}
          </TextLink>
        }
      >
        <Menu>
          <Menu.Target>
            <Button variant="default" leftSection={<Printer size={16} />}>
              {t('matchSheet:print')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            <Menu.Item
              onClick={() =>
                void navigate({ to: '/leagues/$leagueId/matches/$matchId/sheet', params })
              }
            >
              {t('matchSheet:sheet')}
            </Menu.Item>
            <Menu.Item
              disabled={!hasMatchStarted(review.status)}
              onClick={() =>
                void navigate({ to: '/leagues/$leagueId/matches/$matchId/report', params })
              }
            >
              {t('review:title')}
            </Menu.Item>
          </Menu.Dropdown>
        </Menu>
        <Menu>
          <Menu.Target>
            <Button variant="default" rightSection={<ChevronDown size={16} />}>
              {t('common:more')}
            </Button>
          </Menu.Target>
          <Menu.Dropdown>
            <ActionMenuItems
              actions={menuActions}
              onSelect={(action) => startAction(review, action)}
            />
          </Menu.Dropdown>
        </Menu>
        <Button
          variant={scoreAction === 'edit_score' ? 'default' : 'filled'}
          onClick={() => startAction(review, scoreAction)}
        >
          {t(`action.${scoreAction}`)}
        </Button>
        {actions.includes('confirm') && (
          <Button
            leftSection={<Check size={16} />}
            loading={getPendingAction(review) === 'confirm'}
            onClick={() => startAction(review, 'confirm')}
          >
            {t('action.confirm')}
          </Button>
        )}
      </PageHeader>
      <Scoreboard review={review} />
      {modal}
    </>
  );
}
