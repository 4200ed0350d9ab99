import type { DisciplinePlayer } from '@league/api';
import { Handshake } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { EmptySection, EmptyState } from '../../ui/EmptyState';
import { ExportMenu } from '../../ui/ExportMenu';
import { SectionHeader } from '../../ui/PageHeader';
import { CardsTable } from './CardsTable';
import { buildCardsExport } from './export-tables';
import { listSanctionRows } from './sanction-rows';
import { EndedSanctionsTable, UnservedSanctionsTable } from './SanctionsTable';

function countCards(player: DisciplinePlayer): number {
  return player.yellowCardCount + player.redCardCount;
}

export function DisciplineSections({ players }: { players: DisciplinePlayer[] }): ReactNode {
  const { t, i18n } = useTranslation('consoleDiscipline');
  const league = useLeague();
  const sanctionRows = listSanctionRows(players);
  const unservedRows = sanctionRows.filter((row) => row.matchesRemaining > 0);
  const endedRows = sanctionRows.filter((row) => row.matchesRemaining === 0);
  const playersOneCardAway = players.filter((player) => player.isOneCardAway);
  const playersWithCards = players
    .filter((player) => countCards(player) > 0)
    .sort((first, second) => countCards(second) - countCards(first));

  return (
    <>
      {unservedRows.length === 0 ? (
        <EmptyState
          icon={Handshake}
          title={t('nobodySuspendedTitle')}
          message={t('nobodySuspendedMessage')}
        />
      ) : (
        <>
          <SectionHeader title={t('suspended')} />
          <UnservedSanctionsTable rows={unservedRows} />
        </>
      )}
      <SectionHeader
        title={t('oneCardAway')}
        subtitle={playersOneCardAway.length > 0 && t('oneCardAwayHint')}
      />
      {playersOneCardAway.length > 0 ? (
        <CardsTable label={t('oneCardAway')} players={playersOneCardAway} />
      ) : (
        <EmptySection message={t('nobodyOneCardAway')} />
      )}
      {endedRows.length > 0 && (
        <>
          <SectionHeader title={t('ended')} />
          <EndedSanctionsTable rows={endedRows} />
        </>
      )}
      {playersWithCards.length > 0 && (
        <>
          <SectionHeader title={t('cards')}>
            <ExportMenu
              label={t('exportCards')}
              fileName={`${league.name} - ${t('cards')}`}
              loadTable={() => buildCardsExport(i18n, playersWithCards)}
            />
          </SectionHeader>
          <CardsTable label={t('cards')} players={playersWithCards} />
        </>
      )}
    </>
  );
}
