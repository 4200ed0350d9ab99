import { listClashesEndpoint, type LeagueProgress, type RoundOverview } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Paper, Text, ThemeIcon } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import {
  CalendarClock,
  CalendarX,
  Check,
  ChevronRight,
  ClipboardCheck,
  ClipboardList,
  ClipboardX,
  Flag,
  GitCompareArrows,
  MessagesSquare,
  Ticket,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { SectionHeader } from '../../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../../ui/QueryView';
import classes from '../leagues.module.css';

/** Most urgent first. */
const ITEMS = [
  { name: 'conflicts', icon: GitCompareArrows, color: 'red', page: 'results' },
  { name: 'missingReports', icon: ClipboardX, color: 'red', page: 'results' },
  { name: 'reportedPosts', icon: MessagesSquare, color: 'red', page: 'community' },
  { name: 'reportedMatches', icon: ClipboardCheck, color: 'yellow', page: 'results' },
  { name: 'otherMatches', icon: ClipboardList, color: 'yellow', page: 'results' },
  { name: 'clashes', icon: CalendarX, color: 'yellow', page: 'fixtures' },
  { name: 'postponedMatches', icon: CalendarClock, color: 'yellow', page: 'fixtures' },
  { name: 'unassignedMatches', icon: Flag, color: 'gray', page: 'referees' },
  { name: 'teamsWithoutCaptain', icon: Ticket, color: 'gray', page: 'teams' },
] as const;
type AttentionCounts = Record<(typeof ITEMS)[number]['name'], number>;

interface AttentionListProps {
  progress: LeagueProgress;
  overview: RoundOverview;
}

function computeCounts(
  { progress, overview }: AttentionListProps,
  clashCount: number,
): AttentionCounts {
  const { attentionMatches, attentionCount } = overview;
  const countMatches = (reason: string): number =>
    attentionMatches.filter((match) => match.attentionReason === reason).length;
  return {
    conflicts: countMatches('conflict'),
    missingReports: countMatches('missing_report'),
    reportedPosts: progress.reportedPostCount,
    reportedMatches: countMatches('reported'),
    otherMatches: attentionCount - attentionMatches.length,
    clashes: clashCount,
    postponedMatches: progress.postponedMatchCount,
    // A league that has added no referee enters its results from paper.
    unassignedMatches: progress.refereeCount > 0 ? progress.unassignedMatchCount : 0,
    teamsWithoutCaptain: progress.teamCount - progress.captainedTeamCount,
  };
}

interface AttentionRowsProps {
  counts: AttentionCounts;
  /** By item, the round that its link opens. */
  rounds: Partial<AttentionCounts>;
}

function AttentionRows({ counts, rounds }: AttentionRowsProps): ReactNode {
  const { t } = useTranslation('overview');
  const leagueId = useLeague().id;
  const items = ITEMS.filter(({ name }) => counts[name] > 0);
  return (
    <Paper component="ul" flex="auto" className={classes.list}>
      {items.map(({ name, icon: Icon, color, page }) => (
        <li key={name}>
          <Link
            to={`/leagues/$leagueId/${page}`}
            params={{ leagueId }}
            search={{ round: rounds[name] }}
            className={classes.row}
          >
            <ThemeIcon size={34} radius="xl" variant="light" color={color}>
              <Icon size={18} />
            </ThemeIcon>
            <Text size="sm" fw={500} flex={1}>
              {t(`attention.${name}`, { count: counts[name] })}
            </Text>
            <ChevronRight size={18} />
          </Link>
        </li>
      ))}
      {items.length === 0 && (
        <li className={classes.row}>
          <ThemeIcon size={34} radius="xl" variant="light">
            <Check size={18} />
          </ThemeIcon>
          <Text size="sm" fw={500}>
            {t('attention.none')}
          </Text>
        </li>
      )}
    </Paper>
  );
}

export function AttentionList(props: AttentionListProps): ReactNode {
  const { t } = useTranslation('overview');
  const query = useApiQuery(listClashesEndpoint, { params: { id: useLeague().id }, query: {} });
  return (
    <>
      <SectionHeader title={t('attention.title')} />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ clashCount, roundsWithClashes }) => (
          <AttentionRows
            counts={computeCounts(props, clashCount)}
            rounds={{
              clashes: roundsWithClashes[0],
              postponedMatches: props.progress.firstPostponedRound ?? undefined,
            }}
          />
        )}
      </QueryView>
    </>
  );
}
