import {
  rescheduleMatchEndpoint,
  setMatchRefereeEndpoint,
  type MatchSummary,
  type ScheduleClash,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatClash, formatDate, formatMatchName } from '@league/locales';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../shell/league-context';
import { Banner } from '../../ui/Banner';
import { useToast } from '../../ui/use-toast';
import { useRefereeNames } from '../referees/use-referees';
import { MoveMatchModal } from './MoveMatchModal';

interface ClashBannerProps {
  clash: ScheduleClash;
  match: MatchSummary;
}

interface SuggestedFix {
  description: string;
  label: string;
  isPending: boolean;
  applyFix(): void;
}

function useSuggestedFix({ clash, match }: ClashBannerProps): SuggestedFix | null {
  const { t, i18n } = useTranslation('schedule');
  const locale = useLeagueLocale();
  const refereeNames = useRefereeNames();
  const { showErrorToast } = useToast();
  const setReferee = useApiMutation(setMatchRefereeEndpoint, { onError: showErrorToast });
  const reschedule = useApiMutation(rescheduleMatchEndpoint, { onError: showErrorToast });
  const { suggestedRefereeId: refereeId, suggestedSlot: slot } = clash;
  const params = { id: match.id };

  if (refereeId) {
    const name = refereeNames.get(refereeId);
    return {
      description: t('clash.free', { name, time: formatDate(match.kickoffAt, 'time', locale) }),
      label: t('clash.assign', { name }),
      isPending: setReferee.isPending,
      applyFix: () => setReferee.mutate({ params, body: { refereeId } }),
    };
  }
  if (!slot) return null;
  const isSameKickoff = slot.kickoffAt === match.kickoffAt;
  const values = {
    name: slot.venue,
    time: formatDate(slot.kickoffAt, 'time', locale),
    match: formatMatchName(i18n, match),
  };
  return {
    description: t(isSameKickoff ? 'clash.free' : 'clash.freeLater', values),
    label: t(isSameKickoff ? 'clash.moveToVenue' : 'clash.moveToTime', values),
    isPending: reschedule.isPending,
    applyFix: () => reschedule.mutate({ params, body: slot }),
  };
}

export function ClashBanner({ clash, match }: ClashBannerProps): ReactNode {
  const { t, i18n } = useTranslation('schedule');
  const locale = useLeagueLocale();
  const refereeNames = useRefereeNames();
  const fix = useSuggestedFix({ clash, match });
  const [isMoveOpen, moveDialog] = useDisclosure();
  const problem = formatClash(i18n, clash, match, refereeNames.get(clash.resourceId));
  const noFixDescription = t(
    clash.type === 'referee' ? 'clash.noFreeReferee' : 'clash.noFreeSlot',
    {
      time: formatDate(match.kickoffAt, 'time', locale),
    },
  );
  return (
    <>
      <Banner
        color="yellow"
        icon={TriangleAlert}
        action={
          <Button
            variant="transparent"
            color="yellow"
            px={0}
            maw="100%"
            loading={fix?.isPending}
            onClick={fix?.applyFix ?? moveDialog.open}
          >
            {fix?.label ?? t('actions.move')}
          </Button>
        }
      >
        <b>{problem}</b> {fix?.description ?? noFixDescription}
      </Banner>
      {isMoveOpen && <MoveMatchModal match={match} onClose={moveDialog.close} />}
    </>
  );
}
