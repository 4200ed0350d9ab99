import type { MatchSummary } from '@league/api';
import { formatScoreAnnouncement } from '@league/locales';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say each change of the score while the screen is in front. */
export function useScoreAnnouncements(match: MatchSummary): void {
  const { i18n } = useTranslation();
  const isFocused = useIsFocused();
  const previousMatch = useRef(match);
  useEffect(() => {
    const announcement = formatScoreAnnouncement(i18n, previousMatch.current, match);
    previousMatch.current = match;
    if (announcement && isFocused) AccessibilityInfo.announceForAccessibility(announcement);
  }, [i18n, isFocused, match]);
}
