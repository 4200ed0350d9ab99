import { getMatchRostersEndpoint, type MatchSummary } from '@league/api';
import { useApiQuery, useRoundOverview } from '@league/api/react';
import { formatMatchName } from '@league/locales';
import { Button } from '@mantine/core';
import { useSearch } from '@tanstack/react-router';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { EmptyState } from '../../../ui/EmptyState';
import { BackLink } from '../../../ui/links';
import { PageHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { MatchReviewView } from '../match/MatchReviewView';
import { MatchSheet } from './MatchSheet';
import { PrintedReport } from './PrintedReport';

interface PrintPreviewProps {
  title: string;
  backLink: ReactNode;
  isEmpty?: boolean;
  children: ReactNode;
}

function PrintPreview({ title, backLink, isEmpty, children }: PrintPreviewProps): ReactNode {
  const { t } = useTranslation('matchSheet');
  return (
    <>
      {backLink}
      <div className="screen-only">
        <PageHeader title={title}>
          <Button
            leftSection={<Printer size={16} />}
            disabled={isEmpty}
            onClick={() => window.print()}
          >
            {t('print')}
          </Button>
        </PageHeader>
      </div>
      <div>{children}</div>
    </>
  );
}

function MatchLink({ match }: { match: MatchSummary }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <BackLink
      to="/leagues/$leagueId/matches/$matchId"
      params={{ leagueId: match.league.id, matchId: match.id }}
    >
      {formatMatchName(i18n, match)}
    </BackLink>
  );
}

export function MatchSheetPage(): ReactNode {
  const { t } = useTranslation('matchSheet');
  return (
    <MatchReviewView>
      {(review) => (
        <PrintPreview title={t('sheet')} backLink={<MatchLink match={review} />}>
          <MatchSheet match={review} rosters={review.rosters} />
        </PrintPreview>
      )}
    </MatchReviewView>
  );
}

export function MatchReportPage(): ReactNode {
  const { t } = useTranslation('review');
  return (
    <MatchReviewView>
      {(review) => (
        <PrintPreview title={t('title')} backLink={<MatchLink match={review} />}>
          <PrintedReport review={review} />
        </PrintPreview>
      )}
    </MatchReviewView>
  );
}

function RoundMatchSheet({ match }: { match: MatchSummary }): ReactNode {
  const query = useApiQuery(getMatchRostersEndpoint, { params: { id: match.id } });
  return (
    <QueryView query={query}>
      {(rosters) => <MatchSheet match={match} rosters={rosters} />}
    </QueryView>
  );
}

/** One page for each scheduled match of a round. */
export function RoundSheetsPage(): ReactNode {
  const { t } = useTranslation(['matchSheet', 'results']);
  const leagueId = useLeague().id;
  const search = useSearch({ from: '/leagues/$leagueId/results/sheets' });
  const query = useRoundOverview(leagueId, search.round);
  const matches = query.data?.matches.filter((match) => match.status === 'scheduled') ?? [];
  return (
    <PrintPreview
      title={t('roundSheets')}
      isEmpty={matches.length === 0}
      backLink={
        <BackLink to="/leagues/$leagueId/results" params={{ leagueId }} search={search}>
          {t('results:title')}
        </BackLink>
      }
    >
      <QueryView query={query}>
        {() => {
          if (matches.length > 0)
            return matches.map((match) => <RoundMatchSheet key={match.id} match={match} />);
          return (
            <EmptyState icon={Printer} title={t('nothingToPrint')} message={t('noRoundSheets')} />
          );
        }}
      </QueryView>
    </PrintPreview>
  );
}
