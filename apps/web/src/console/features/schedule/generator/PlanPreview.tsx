import { previewScheduleEndpoint, type SchedulePlan, type SchedulePreview } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatDate, joinDetails } from '@league/locales';
import { SegmentedControl } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { CircleAlert, Info } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague, useLeagueLocale } from '../../../shell/league-context';
import { Banner, ErrorBanner } from '../../../ui/Banner';
import { SectionHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { PreviewExportMenu } from './PreviewExportMenu';
import { PreviewRounds, PreviewTeams } from './PreviewTables';
import { PublishBar } from './PublishBar';

const PREVIEW_DEBOUNCE_MS = 250;

function PreviewContent({ preview }: { preview: SchedulePreview }): ReactNode {
  const { t } = useTranslation(['scheduleGenerator', 'schedule']);
  const locale = useLeagueLocale();
  const [view, setView] = useState('rounds');
  const { matches, missingSlotCount } = preview;
  const [firstMatch, lastMatch] = [matches[0], matches.at(-1)];

  if (missingSlotCount > 0) {
    return (
      <Banner color="red" icon={CircleAlert}>
        <b>{t('missingSlots', { count: missingSlotCount })}</b> {t('missingSlotsHint')}
      </Banner>
    );
  }
  if (!firstMatch || !lastMatch) {
    return (
      <Banner color="yellow" icon={Info}>
        {t('nothingLeft')}
      </Banner>
    );
  }
  const summary = [
    t('schedule:roundCount', { count: new Set(matches.map((match) => match.round)).size }),
    t('matchCount', { count: matches.length }),
    [firstMatch, lastMatch]
      .map((match) => formatDate(match.kickoffAt, 'dayMonthYear', locale))
      .join(' – '),
  ];
  return (
    <>
      <SectionHeader title={t('preview')} subtitle={joinDetails(...summary)}>
        <SegmentedControl
          aria-label={t('preview')}
          data={[
            { value: 'rounds', label: t('byRound') },
            { value: 'teams', label: t('byTeam') },
          ]}
          value={view}
          onChange={setView}
        />
        <PreviewExportMenu preview={preview} />
      </SectionHeader>
      {view === 'rounds' ? <PreviewRounds preview={preview} /> : <PreviewTeams preview={preview} />}
    </>
  );
}

interface PlanPreviewProps {
  plan: SchedulePlan;
  onPublished(): void;
}

export function PlanPreview({ plan, onPublished }: PlanPreviewProps): ReactNode {
  const [previewedPlan] = useDebouncedValue(plan, PREVIEW_DEBOUNCE_MS);
  const query = useApiQuery(
    previewScheduleEndpoint,
    { params: { id: useLeague().id }, body: previewedPlan },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  if (query.error?.code === 'invalid_input') return <ErrorBanner error={query.error} />;
  return (
    <QueryView query={query}>
      {(preview) => (
        <>
          <PreviewContent preview={preview} />
          <PublishBar
            plan={plan}
            preview={preview}
            isPreviewCurrent={plan === previewedPlan && !query.isPlaceholderData}
            onPublished={onPublished}
          />
        </>
      )}
    </QueryView>
  );
}
