import type { MatchSummary, ScheduleClash } from '@league/api';
import { hasMatchStarted, isMatchInPlay } from '@league/domain';
import { formatScore } from '@league/locales';
import { Badge } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../ui/links';
import { defineMenuColumn } from '../../ui/RowMenu';
import { StatusBadge } from '../../ui/StatusBadge';
import { RefereeMenu } from '../referees/RefereeMenu';
import { MatchMenu } from './MatchMenu';
import { PairingTable } from './PairingTable';

function ClashBadge({ children }: { children: ReactNode }): ReactNode {
  return (
    <Badge color="yellow" leftSection={<TriangleAlert size={14} />}>
      {children}
    </Badge>
  );
}

function ScoreLink({ match }: { match: MatchSummary }): ReactNode {
  return (
    <TextLink
      to="/leagues/$leagueId/matches/$matchId"
      params={{ leagueId: match.league.id, matchId: match.id }}
      className="numeral"
      fz={20}
      ta="center"
      textWrap="nowrap"
      c={isMatchInPlay(match.status) ? 'red' : 'var(--color-text)'}
    >
      {formatScore(match)}
    </TextLink>
  );
}

interface ScheduleTableProps {
  label: string;
  matches: MatchSummary[];
  clashes: ScheduleClash[];
}

export function ScheduleTable({ label, matches, clashes }: ScheduleTableProps): ReactNode {
  const { t, i18n } = useTranslation(['schedule', 'match']);
  const hasClash = (match: MatchSummary, type: ScheduleClash['type']): boolean =>
    clashes.some((clash) => clash.matchId === match.id && clash.type === type);
  return (
    <PairingTable
      label={label}
      rows={matches}
      renderStatus={(match) =>
        hasClash(match, 'team') ? (
          <ClashBadge>{t('hasClash')}</ClashBadge>
        ) : (
          !['scheduled', 'confirmed'].includes(match.status) && <StatusBadge match={match} />
        )
      }
      renderScore={(match) => (hasMatchStarted(match.status) ? <ScoreLink match={match} /> : null)}
      detailColumns={[
        {
          header: t('match:venue'),
          renderCell: (match) =>
            hasClash(match, 'venue') ? (
              <ClashBadge>{match.venue?.name}</ClashBadge>
            ) : (
              match.venue?.name
            ),
        },
        {
          header: t('match:referee'),
          renderCell: (match) => (
            <RefereeMenu match={match} hasClash={hasClash(match, 'referee')} />
          ),
        },
      ]}
      actionColumns={[defineMenuColumn<MatchSummary>(i18n, (match) => <MatchMenu match={match} />)]}
    />
  );
}
