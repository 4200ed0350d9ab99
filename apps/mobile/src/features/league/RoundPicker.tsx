import type { LeagueRound } from '@league/api';
import { formatRoundDates, formatRoundName } from '@league/locales';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import {
  Column,
  Icon,
  IconButton,
  RoundGrid,
  Row,
  Sheet,
  Skeleton,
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

  return (
    <>
      <Row style={styles.bar}>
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
            <Text variant="heading" align="center" maxFontSizeMultiplier={1.3}>
              {formatRoundName(i18n, selectedRound)}
            </Text>
            <Icon icon={ChevronDown} size={16} color="textMuted" />
          </Row>
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {formatRoundDates(i18n, selectedRound, timeZone)}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t('matches.nextRound')}
          disabled={!next}
          onPress={() => next && onSelect(next.round)}
        />
      </Row>
      {isSheetOpen && (
        <Sheet title={t('matches.chooseRound')} onClose={() => setIsSheetOpen(false)}>
          <RoundGrid
            rounds={rounds}
            selectedRoundNumber={selectedRound.round}
            currentRoundNumber={currentRoundNumber}
            timeZone={timeZone}
            onSelect={(roundNumber) => {
              setIsSheetOpen(false);
              onSelect(roundNumber);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function RoundPickerSkeleton(): ReactNode {
  return (
    <Column align="center" gap={7} padding={10} style={styles.bar}>
      <Skeleton width={96} height={16} />
      <Skeleton width={56} height={10} />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    paddingHorizontal: 4,
    backgroundColor: theme.colors.surface,
    borderBottomWidth: theme.dividerWidth,
    borderColor: theme.colors.border,
  },
  title: { flex: 1, paddingVertical: 6 },
}));
