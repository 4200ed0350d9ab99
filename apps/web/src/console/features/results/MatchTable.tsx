import type { OrganizerMatch } from '@league/api';
import { useIsRefereeReminded, type OrganizerActions } from '@league/api/react';
import { getOrganizerStatus, listOrganizerActions, listRowActions } from '@league/domain';
import {
  formatDate,
  formatMatchName,
  formatRefereeName,
  formatRoundName,
  listReportMarkers,
} from '@league/locales';
import { Button, Group, Paper, Text, Tooltip } from '@mantine/core';
import { Flag, MessageSquareText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon } from '../../../shared/EventIcon';
import { useLeagueLocale } from '../../shell/league-context';
import { ButtonLink } from '../../ui/links';
import { RowMenu } from '../../ui/RowMenu';
import { StatusBadge } from '../../ui/StatusBadge';
import { ActionMenuItem } from './actions/ActionMenuItem';
import classes from './results.module.css';
import { ScoreLink } from './ScoreLink';

const MARKER_ICONS = {
  redCards: <EventIcon type="red" size={15} />,
  flags: <Flag size={15} color="var(--color-warning)" />,
  notes: <MessageSquareText size={15} />,
};

interface MatchRowProps {
  match: OrganizerMatch;
  actions: OrganizerActions;
  /** Shows the round in place of the kickoff time. */
  hasRoundName?: boolean;
}

function RowActions({ match, actions }: MatchRowProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  const isRefereeReminded = useIsRefereeReminded(match);
  return (
    <Group gap={6} justify="flex-end" wrap="nowrap" className={classes.actions}>
      {listRowActions(match).map(({ action, isPrimary }) => {
        const isReminded = action === 'remind_referee' && isRefereeReminded;
        const appearance = { size: 'xs', radius: 'xl', variant: isPrimary ? 'filled' : 'light' };
        const label = t(isReminded ? 'reminded' : `rowAction.${action}`);
        return action === 'review' ? (
          <ButtonLink
            key={action}
            {...appearance}
            to="/leagues/$leagueId/matches/$matchId"
            params={{ leagueId: match.league.id, matchId: match.id }}
          >
            {label}
          </ButtonLink>
        ) : (
          <Button
            key={action}
            {...appearance}
            disabled={isReminded}
            loading={actions.getPendingAction(match) === action}
            onClick={() => actions.startAction(match, action)}
          >
            {label}
          </Button>
        );
      })}
      <RowMenu name={formatMatchName(i18n, match)}>
        {listOrganizerActions(match).map((action) => (
          <ActionMenuItem
            key={action}
            action={action}
            onClick={() => actions.startAction(match, action)}
          />
        ))}
      </RowMenu>
    </Group>
  );
}

function MatchRow({ match, actions, hasRoundName }: MatchRowProps): ReactNode {
  const { i18n } = useTranslation();
  const locale = useLeagueLocale();
  return (
    <li className={classes.row}>
      <div className={classes.kickoff}>
        <Text size="sm" fw={600}>
          {hasRoundName
            ? formatRoundName(i18n, match)
            : formatDate(match.kickoffAt, 'time', locale)}
        </Text>
        <Text size="xs" c="dimmed">
          {formatDate(match.kickoffAt, 'shortDate', locale)}
        </Text>
      </div>
      <ScoreLink match={match} />
      <div className={classes.venue}>
        <Text size="sm">{match.venue?.name}</Text>
        <Group gap={8} c="dimmed" fz="xs">
          {formatRefereeName(i18n, match)}
          {listReportMarkers(i18n, match).map(({ type, label, count }) => (
            <Tooltip key={type} label={label}>
              <Group role="img" aria-label={label} gap={2}>
                {MARKER_ICONS[type]}
                {count}
              </Group>
            </Tooltip>
          ))}
        </Group>
      </div>
      <div className={classes.status}>
        <StatusBadge match={match} status={getOrganizerStatus(match)} />
      </div>
      <RowActions match={match} actions={actions} />
    </li>
  );
}

/** Matches with their status and actions. Pass `actions` from useMatchActions. */
export function MatchTable({
  matches,
  ...rowProps
}: Omit<MatchRowProps, 'match'> & { matches: OrganizerMatch[] }): ReactNode {
  return (
    <Paper component="ul" className={classes.table}>
      {matches.map((match) => (
        <MatchRow key={match.id} match={match} {...rowProps} />
      ))}
    </Paper>
  );
}
