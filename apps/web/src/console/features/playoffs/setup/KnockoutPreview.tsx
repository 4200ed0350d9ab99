import { createKnockoutEndpoint, previewKnockoutEndpoint, type KnockoutPlan } from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { Button } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BracketView } from '../../../../shared/bracket/BracketView';
import { useLeague } from '../../../shell/league-context';
import { Banner, ErrorBanner } from '../../../ui/Banner';
import { SectionHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { useToast } from '../../../ui/use-toast';

const PREVIEW_DEBOUNCE_MS = 250;

function PlannedBracket({ plan }: { plan: KnockoutPlan }): ReactNode {
  const { t } = useTranslation('playoffs');
  const { showToast } = useToast();
  const league = useLeague();
  const params = { id: league.id };
  const [previewedPlan] = useDebouncedValue(plan, PREVIEW_DEBOUNCE_MS);
  const query = useApiQuery(
    previewKnockoutEndpoint,
    { params, body: previewedPlan },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  // The page redirects by itself once it has loaded the new bracket.
  const creation = useApiMutation(createKnockoutEndpoint, {
    onSuccess: () => showToast(t('setup.done')),
  });
  if (query.error && !query.error.isRetryable) return <ErrorBanner error={query.error} />;
  return (
    <QueryView query={query}>
      {({ bracket, unconfirmedMatchCount }) => (
        <>
          <BracketView bracket={bracket} league={league} />
          {plan.teamIds === null && unconfirmedMatchCount > 0 && (
            <Banner color="yellow" icon={TriangleAlert}>
              {t('setup.unconfirmed', { count: unconfirmedMatchCount })}
            </Banner>
          )}
          <ErrorBanner error={creation.error} />
          <Button
            size="md"
            ml="auto"
            disabled={plan !== previewedPlan || query.isPlaceholderData}
            loading={creation.isPending || creation.isSuccess}
            onClick={() => creation.mutate({ params, body: plan })}
          >
            {t('setup.create')}
          </Button>
        </>
      )}
    </QueryView>
  );
}

export function KnockoutPreview({ plan }: { plan: KnockoutPlan | null }): ReactNode {
  const { t } = useTranslation('playoffs');
  return (
    <>
      <SectionHeader title={t('setup.preview')} />
      {plan ? (
        <PlannedBracket plan={plan} />
      ) : (
        <Banner color="red" icon={CircleAlert}>
          {t('setup.invalidDates')}
        </Banner>
      )}
    </>
  );
}
