import type { MatchReview } from '@league/api';
import {
  useConflictResolution,
  type ConflictItem,
  type ConflictVersionOption,
} from '@league/api/react';
import { formatMatchMinute, isPlayerEventType } from '@league/domain';
import {
  formatConflictItem,
  formatEventPlayers,
  formatMatchScore,
  formatResultStatus,
  formatResultSummary,
} from '@league/locales';
import {
  Button,
  Checkbox,
  Divider,
  Group,
  Paper,
  Radio,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon } from '../../../../shared/EventIcon';
import { Banner } from '../../../ui/Banner';
import { SectionHeader } from '../../../ui/PageHeader';
import { ReasonModal } from '../../../ui/ReasonModal';
import { useToast } from '../../../ui/use-toast';
import { ReopenNotice } from '../actions/ReopenNotice';

function VersionCard({ option }: { option: ConflictVersionOption }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'match']);
  const { version, match, isSelected } = option;
  const hasPlayerEvents = match.events.some((event) => isPlayerEventType(event.type));
  return (
    <Radio.Card
      checked={isSelected}
      radius="lg"
      bg="var(--color-surface)"
      bd={`2px solid var(--color-${isSelected ? 'primary' : 'surface'})`}
      onClick={option.select}
    >
      <Stack gap={8} p={{ base: 'xs', sm: 'md' }} h="100%">
        <Group justify="space-between" gap={4} wrap="nowrap">
          <Text size="sm" fw={600}>
            {t(`conflict.version.${version}`)}
          </Text>
          <Radio.Indicator iconColor="var(--color-on-primary)" />
        </Group>
        <div>
          <Text className="numeral" fz={36} lh={1.1}>
            {formatMatchScore(match)}
          </Text>
          <Text size="xs" c="dimmed">
            {formatResultStatus(i18n, match)}
          </Text>
        </div>
        <Divider color="var(--color-border)" />
        {match.events.map(
          (event) =>
            isPlayerEventType(event.type) && (
              <Group key={event.id} gap={8} wrap="nowrap">
                <EventIcon type={event.type} size={16} />
                <Text size="sm">
                  {formatMatchMinute(event)} {formatEventPlayers(i18n, event)}
                </Text>
              </Group>
            ),
        )}
        {(match.hasScoreOverride || !hasPlayerEvents) && (
          <Text size="sm" c="dimmed">
            {t(match.hasScoreOverride ? 'match:event.score_override' : 'conflict.noEvents')}
          </Text>
        )}
      </Stack>
    </Radio.Card>
  );
}

function ItemCheckbox({ item, review }: { item: ConflictItem; review: MatchReview }): ReactNode {
  const { i18n } = useTranslation();
  const { title, detail } = formatConflictItem(i18n, item, review);
  const { event } = item;
  return (
    <Group gap={8} wrap="nowrap">
      <Checkbox
        flex={1}
        label={title}
        description={detail}
        checked={item.isCounted}
        onChange={item.toggle}
      />
      {event && isPlayerEventType(event.type) && (
        <>
          <Text className="numeral" fz={18} c="dimmed">
            {formatMatchMinute(event)}
          </Text>
          <EventIcon type={event.type} />
        </>
      )}
    </Group>
  );
}

export function ConflictPanel({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'results', 'match']);
  const { showToast } = useToast();
  const [isModalOpen, modal] = useDisclosure();
  const { versions, items, resolvedMatch, reopensMatch, submission } = useConflictResolution(
    review,
    () => {
      modal.close();
      showToast(t('results:done.resolve_conflict'));
    },
  );
  const actionLabel = t('results:action.resolve_conflict');

  return (
    <>
      <SectionHeader title={t('match:conflict')} />
      <Banner color="red" icon={TriangleAlert}>
        {t('conflict.message')}
      </Banner>
      <SimpleGrid role="radiogroup" aria-label={t('conflict.versions')} cols={2} spacing="xs">
        {versions.map((option) => (
          <VersionCard key={option.version} option={option} />
        ))}
      </SimpleGrid>
      <SectionHeader title={t('conflict.items')} />
      <Paper p="md" component={Stack} gap="sm">
        {items.map((item) => (
          <ItemCheckbox key={item.key} item={item} review={review} />
        ))}
        <Divider color="var(--color-border)" />
        <Group justify="space-between" gap="xs">
          <Text fw={600} aria-live="polite">
            {t('conflict.result', { result: formatResultSummary(i18n, resolvedMatch) })}
          </Text>
          <Button onClick={modal.open}>{actionLabel}</Button>
        </Group>
      </Paper>
      {isModalOpen && (
        <ReasonModal
          title={actionLabel}
          description={t('results:effect.resolve_conflict')}
          submitLabel={actionLabel}
          mutation={submission}
          onSubmit={(reason) => submission.submit({ reason })}
          onClose={modal.close}
        >
          {reopensMatch && <ReopenNotice />}
        </ReasonModal>
      )}
    </>
  );
}
