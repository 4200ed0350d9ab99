import { swapMatchSidesEndpoint, type MatchSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { hasMatchStarted, isMatchCalledOff, isMatchInPlay } from '@league/domain';
import { formatMatchName } from '@league/locales';
import { Menu } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { ArrowLeftRight, ArrowUpDown, CalendarClock, ClipboardList } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowMenu } from '../../ui/RowMenu';
import { useToast } from '../../ui/use-toast';
import { ActionMenuItem } from '../results/actions/ActionMenuItem';
import { StatusChangeModal } from '../results/actions/StatusChangeModal';
import { MoveMatchModal } from './MoveMatchModal';
import { SwapSlotsModal } from './SwapSlotsModal';

export function MatchMenu({ match }: { match: MatchSummary }): ReactNode {
  const { t, i18n } = useTranslation(['schedule', 'results']);
  const navigate = useNavigate();
  const { showToast, showErrorToast } = useToast();
  const [dialog, setDialog] = useState<'move' | 'swapSlots' | 'postpone' | 'cancel' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const swapSides = useApiMutation(swapMatchSidesEndpoint, {
    onSuccess: () => showToast(t('done.sidesSwapped')),
    onError: showErrorToast,
  });
  const openMatch = (): void =>
    void navigate({
      to: '/leagues/$leagueId/matches/$matchId',
      params: { leagueId: match.league.id, matchId: match.id },
    });
  const isUnplayed = !hasMatchStarted(match.status);
  const isScheduled = match.status === 'scheduled';

  return (
    <>
      <RowMenu name={formatMatchName(i18n, match)}>
        <Menu.Item leftSection={<ClipboardList size={16} />} onClick={openMatch}>
          {t('actions.open')}
        </Menu.Item>
        {!isMatchInPlay(match.status) && (
          <Menu.Item leftSection={<CalendarClock size={16} />} onClick={() => setDialog('move')}>
            {t(isMatchCalledOff(match.status) ? 'actions.reschedule' : 'actions.move')}
          </Menu.Item>
        )}
        {isUnplayed && (
          <Menu.Item
            leftSection={<ArrowLeftRight size={16} />}
            onClick={() => swapSides.mutate({ params: { id: match.id } })}
          >
            {t('actions.swapSides')}
          </Menu.Item>
        )}
        {isScheduled && (
          <>
            <Menu.Item
              leftSection={<ArrowUpDown size={16} />}
              onClick={() => setDialog('swapSlots')}
            >
              {t('actions.swapSlots')}
            </Menu.Item>
            <Menu.Divider />
            <ActionMenuItem action="postpone" onClick={() => setDialog('postpone')} />
          </>
        )}
        {isUnplayed && match.status !== 'cancelled' && !match.knockout && (
          <ActionMenuItem action="cancel" onClick={() => setDialog('cancel')} />
        )}
      </RowMenu>
      {dialog === 'move' && <MoveMatchModal match={match} onClose={closeDialog} />}
      {dialog === 'swapSlots' && <SwapSlotsModal match={match} onClose={closeDialog} />}
      {(dialog === 'postpone' || dialog === 'cancel') && (
        <StatusChangeModal
          match={match}
          action={dialog}
          onSaved={() => {
            showToast(t(`results:done.${dialog}`));
            closeDialog();
          }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
