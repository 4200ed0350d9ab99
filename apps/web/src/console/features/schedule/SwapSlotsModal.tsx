import { listLeagueMatchesEndpoint, swapMatchSlotsEndpoint, type MatchSummary } from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { formatDate, formatMatchName, joinDetails } from '@league/locales';
import { Radio, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../shell/league-context';
import { FormModal } from '../../ui/FormModal';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { useToast } from '../../ui/use-toast';

function MatchRadios({ matches }: { matches: MatchSummary[] }): ReactNode {
  const { t, i18n } = useTranslation('schedule');
  const locale = useLeagueLocale();
  const formatSlot = ({ kickoffAt, venue }: MatchSummary): string =>
    joinDetails(
      formatDate(kickoffAt, 'time', locale),
      formatDate(kickoffAt, 'shortDate', locale),
      venue?.name,
    );
  if (matches.length === 0) return <Text size="sm">{t('form.noOtherMatch')}</Text>;
  return (
    <Stack gap="sm">
      {matches.map((match) => (
        <Radio
          key={match.id}
          value={match.id}
          label={formatMatchName(i18n, match)}
          description={formatSlot(match)}
        />
      ))}
    </Stack>
  );
}

interface SwapSlotsModalProps {
  match: MatchSummary;
  onClose(): void;
}

export function SwapSlotsModal({ match, onClose }: SwapSlotsModalProps): ReactNode {
  const { t, i18n } = useTranslation('schedule');
  const { showToast } = useToast();
  const [otherMatchId, setOtherMatchId] = useState('');
  const roundQuery = useApiQuery(listLeagueMatchesEndpoint, {
    params: { id: match.league.id },
    query: { round: match.round },
  });
  const mutation = useApiMutation(swapMatchSlotsEndpoint, {
    onSuccess() {
      showToast(t('done.slotsSwapped'));
      onClose();
    },
  });
  return (
    <FormModal
      title={t('actions.swapSlots')}
      description={t('form.swapDescription', { match: formatMatchName(i18n, match) })}
      submitLabel={t('form.swap')}
      isSubmitDisabled={!otherMatchId}
      mutation={mutation}
      onSubmit={() => mutation.mutate({ params: { id: match.id }, body: { otherMatchId } })}
      onClose={onClose}
    >
      <QueryView query={roundQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {({ items }) => (
          <Radio.Group aria-label={t('match')} value={otherMatchId} onChange={setOtherMatchId}>
            <MatchRadios
              matches={items.filter(({ id, status }) => id !== match.id && status === 'scheduled')}
            />
          </Radio.Group>
        )}
      </QueryView>
    </FormModal>
  );
}
