import type { MatchEvent, MatchReview } from '@league/api';
import { useConflictResolution } from '@league/api/react';
import { formatMatchMinute, isPlayerEventType } from '@league/domain';
import { formatConflictItem, formatResultSummary } from '@league/locales';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Column,
  EventIcon,
  OptionRow,
  Row,
  ScreenFooter,
  ScrollContent,
  Section,
  Text,
  useAnnouncement,
  useToast,
} from '../../../ui';
import { ReasonSheet } from '../actions/ReasonSheet';
import { ConflictVersionCard } from './ConflictVersionCard';

function EventMinute({ event }: { event: MatchEvent | null }): ReactNode {
  if (!event || !isPlayerEventType(event.type)) return null;
  return (
    <Row gap={6}>
      <Text variant="numeral" size={18} color="textMuted">
        {formatMatchMinute(event)}
      </Text>
      <EventIcon type={event.type} />
    </Row>
  );
}

export function ConflictResolution({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'results', 'match']);
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { versions, items, resolvedMatch, reopensMatch, submission } = useConflictResolution(
    review,
    () => {
      setIsSheetOpen(false);
      showToast(t('results:done.resolve_conflict'));
    },
  );
  const resultText = t('conflict.result', { result: formatResultSummary(i18n, resolvedMatch) });
  useAnnouncement(resultText);

  return (
    <>
      <ScrollContent>
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('match:conflict')}
          message={t('conflict.message')}
        />
        <Row role="radiogroup" aria-label={t('conflict.versions')} align="stretch" gap={8}>
          {versions.map((option) => (
            <ConflictVersionCard key={option.version} option={option} />
          ))}
        </Row>
        <Section title={t('conflict.items')}>
          <Card>
            <Column>
              {items.map((item) => {
                const { title, detail } = formatConflictItem(i18n, item, review);
                return (
                  <OptionRow
                    key={item.key}
                    role="checkbox"
                    title={title}
                    subtitle={detail}
                    trailing={<EventMinute event={item.event} />}
                    isChecked={item.isCounted}
                    onPress={item.toggle}
                  />
                );
              })}
            </Column>
          </Card>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Text weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
          {resultText}
        </Text>
        <Button label={t('results:action.resolve_conflict')} onPress={() => setIsSheetOpen(true)} />
      </ScreenFooter>
      {isSheetOpen && (
        <ReasonSheet
          action="resolve_conflict"
          submission={submission}
          reopensMatch={reopensMatch}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
