import {
  cancelMatchEndpoint,
  postponeMatchEndpoint,
  swapMatchSidesEndpoint,
  type MatchSummary,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { hasMatchStarted } from '@league/domain';
import { Menu } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import {
  ArrowLeftRight,
  ArrowUpDown,
  Ban,
  CalendarClock,
  ClipboardList,
  Pause,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonModal } from '../../ui/ReasonModal';
import { RowMenu } from '../../ui/RowMenu';
import { useToast } from '../../ui/use-toast';
import { formatMatchName } from './format-match-name';
import { MoveMatchModal } from './MoveMatchModal';
import { SwapSlotsModal } from './SwapSlotsModal';

interface StatusModalProps {
  match: MatchSummary;
  action: 'postpone' | 'cancel';
  onClose(): void;
}

function StatusModal({ match, action, onClose }: StatusModalProps): ReactNode {
  const { t, i18n } = useTranslation('schedule');
  const { showToast } = useToast();
  const mutation = useApiMutation(
    action === 'cancel' ? cancelMatchEndpoint : postponeMatchEndpoint,
    {
      onSuccess() {
        showToast(t(`done.${action}`));
        onClose();
      },
    },
  );
  return (
    <ReasonModal
      title={t(`actions.${action}`)}
      description={t(`consequence.${action}`, { match: formatMatchName(i18n, match) })}
      submitLabel={t(`actions.${action}`)}
      isDestructive={action === 'cancel'}
      mutation={mutation}
      onSubmit={(reason) => mutation.mutate({ params: { id: match.id }, body: { reason } })}
      onClose={onClose}
    />
  );
}

export function MatchMenu({ match }: { match: MatchSummary }): ReactNode {
  const { t, i18n } = useTranslation('schedule');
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
        {isUnplayed && (
          <>
            <Menu.Item leftSection={<CalendarClock size={16} />} onClick={() => setDialog('move')}>
              {t(isScheduled ? 'actions.move' : 'actions.reschedule')}
            </Menu.Item>
            <Menu.Item
              leftSection={<ArrowLeftRight size={16} />}
              onClick={() => swapSides.mutate({ params: { id: match.id } })}
            >
              {t('actions.swapSides')}
            </Menu.Item>
          </>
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
            <Menu.Item leftSection={<Pause size={16} />} onClick={() => setDialog('postpone')}>
              {t('actions.postpone')}
            </Menu.Item>
          </>
        )}
        {isUnplayed && match.status !== 'cancelled' && (
          <Menu.Item
            color="red"
            leftSection={<Ban size={16} />}
            onClick={() => setDialog('cancel')}
          >
            {t('actions.cancel')}
          </Menu.Item>
        )}
      </RowMenu>
      {dialog === 'move' && <MoveMatchModal match={match} onClose={closeDialog} />}
      {dialog === 'swapSlots' && <SwapSlotsModal match={match} onClose={closeDialog} />}
      {(dialog === 'postpone' || dialog === 'cancel') && (
        <StatusModal match={match} action={dialog} onClose={closeDialog} />
      )}
    </>
  );
}
