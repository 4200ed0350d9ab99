import { assignShirtNumberEndpoint, type MatchReview } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { getReportFlagKey, type PlayerFlag } from '@league/domain';
import { formatPlayerName, formatReportFlag } from '@league/locales';
import { Button, Select, Stack } from '@mantine/core';
import { Flag } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { FormModal } from '../../../ui/FormModal';
import { SectionHeader } from '../../../ui/PageHeader';
import { useToast } from '../../../ui/use-toast';
import { ReopenNotice } from '../actions/ReopenNotice';

interface AssignNumberModalProps {
  review: MatchReview;
  flag: PlayerFlag;
  onClose(): void;
}

function AssignNumberModal({
  review,
  flag: { side, shirtNumber },
  onClose,
}: AssignNumberModalProps): ReactNode {
  const { t, i18n } = useTranslation(['review', 'matchSheet', 'common']);
  const { showToast } = useToast();
  const [playerId, setPlayerId] = useState<string | null>(null);
  const team = review[`${side}Team`];
  const options = review.rosters[side].map((player) => ({
    value: player.playerId,
    label: `${player.shirtNumber} · ${formatPlayerName(i18n, player.displayName, player.shirtNumber)}`,
  }));
  const mutation = useApiMutation(assignShirtNumberEndpoint, {
    onSuccess() {
      onClose();
      showToast(t('assign.done', { shirtNumber }));
    },
  });

  return (
    <FormModal
      title={t('assign.title', { shirtNumber })}
      description={t(options.length > 0 ? 'assign.message' : 'assign.empty', { team: team.name })}
      submitLabel={t('assign.action')}
      isSubmitDisabled={playerId === null}
      mutation={mutation}
      onSubmit={() =>
        playerId &&
        mutation.mutate({
          params: { id: review.id },
          body: { teamId: team.id, shirtNumber, playerId },
        })
      }
      onClose={onClose}
    >
      {review.status === 'confirmed' && <ReopenNotice />}
      <Select
        label={t('matchSheet:player')}
        placeholder={t('common:chooseOrType')}
        searchable
        data-autofocus
        data={options}
        value={playerId}
        onChange={setPlayerId}
      />
    </FormModal>
  );
}

export function FlagBanners({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation('review');
  const [flagToAssign, setFlagToAssign] = useState<PlayerFlag | null>(null);
  if (review.flags.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('flags')} />
      <Stack gap={8}>
        {review.flags.map((flag) => (
          <Banner
            key={getReportFlagKey(flag)}
            color={flag.type === 'unknown_number' ? 'yellow' : 'red'}
            icon={Flag}
            action={
              flag.type === 'unknown_number' && (
                <Button
                  variant="transparent"
                  color="yellow"
                  px={0}
                  onClick={() => setFlagToAssign(flag)}
                >
                  {t('assign.action')}
                </Button>
              )
            }
          >
            {formatReportFlag(i18n, flag, review)}
          </Banner>
        ))}
      </Stack>
      {flagToAssign && (
        <AssignNumberModal
          review={review}
          flag={flagToAssign}
          onClose={() => setFlagToAssign(null)}
        />
      )}
    </>
  );
}
