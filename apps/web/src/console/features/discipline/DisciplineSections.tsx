import type { DisciplinePlayer } from '@league/api';
import { Handshake } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySection, EmptyState } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/PageHeader';
import { listPlayersOneCardAway, listPlayersWithCards } from './card-rows';
import { CardsTable } from './CardsTable';
import { listSanctionRows } from './sanction-rows';
import { EndedSanctionsTable, UnservedSanctionsTable } from './SanctionsTable';

export function DisciplineSections({ players }: { players: DisciplinePlayer[] }): ReactNode {
  const { t } = useTranslation('consoleDiscipline');
  const sanctionRows = listSanctionRows(players);
  const unservedRows = sanctionRows.filter((row) => row.matchesRemaining > 0);
  const endedRows = sanctionRows.filter((row) => row.matchesRemaining === 0);
  const playersOneCardAway = listPlayersOneCardAway(players);
  const playersWithCards = listPlayersWithCards(players);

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
          <SectionHeader title={t('cards')} />
          <CardsTable label={t('cards')} players={playersWithCards} />
        </>
      )}
    </>
  );
}
