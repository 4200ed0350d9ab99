import type { LeagueRound } from '@league/api';
import { formatDate, formatRoundName } from '@league/locales';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  Badge,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  RowCard,
  Sheet,
  Text,
  Touchable,
} from '../../ui';

interface RoundPickerProps {
  rounds: LeagueRound[];
  selectedRound: LeagueRound;
  currentRoundNumber: number | null;
  timeZone: string;
  onSelect(roundNumber: number): void;
}

export function RoundPicker({
  rounds,
  selectedRound,
  currentRoundNumber,
  timeZone,
  onSelect,
}: RoundPickerProps): ReactNode {
  const { t, i18n } = useTranslation('league');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = rounds.indexOf(selectedRound);
  const previous = rounds[selectedIndex - 1];
  const next = rounds[selectedIndex + 1];

  function formatRoundDates({ firstKickoffAt, lastKickoffAt }: LeagueRound): string {
    const dates = [firstKickoffAt, lastKickoffAt].map((kickoffAt) =>
      formatDate(kickoffAt, 'dayMonth', { language: i18n.language, timeZone }),
    );
    return [...new Set(dates)].join(' – ');
  }

  return (
    <>
      <RowCard>
        <Row padding={2}>
          <IconButton
            icon={ChevronLeft}
            label={t('matches.previousRound')}
            disabled={!previous}
            onPress={() => previous && onSelect(previous.round)}
          />
          <Touchable
            accessibilityHint={t('matches.chooseRound')}
            style={styles.title}
            onPress={() => setIsSheetOpen(true)}
          >
            <Row gap={4} justify="center">
              <Text variant="heading" align="center">
                {formatRoundName(i18n, selectedRound)}
              </Text>
              <Icon icon={ChevronDown} size={16} color="textMuted" />
            </Row>
            <Text variant="caption" color="textMuted" align="center">
              {formatRoundDates(selectedRound)}
            </Text>
          </Touchable>
          <IconButton
            icon={ChevronRight}
            label={t('matches.nextRound')}
            disabled={!next}
            onPress={() => next && onSelect(next.round)}
          />
        </Row>
      </RowCard>
      {isSheetOpen && (
        <Sheet title={t('matches.chooseRound')} onClose={() => setIsSheetOpen(false)}>
          <Column style={styles.list}>
            {rounds.map((round) => (
              <ListRow
                key={round.round}
                title={formatRoundName(i18n, round)}
                trailing={
                  <Row gap={12}>
                    {round === selectedRound && <Icon icon={Check} color="primary" />}
                    {round.round === currentRoundNumber && (
                      <Badge tone="success" label={t('matches.currentRound')} />
                    )}
                    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
                      {formatRoundDates(round)}
                    </Text>
                  </Row>
                }
                onPress={() => {
                  setIsSheetOpen(false);
                  onSelect(round.round);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingVertical: 6 },
  list: { marginHorizontal: -16 },
});
