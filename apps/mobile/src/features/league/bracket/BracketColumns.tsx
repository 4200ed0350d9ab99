import type { Bracket } from '@league/api';
import { formatBracketRoundName, formatKnockoutRoundName } from '@league/locales';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Row, RowCard, Section, Skeleton, SkeletonRow, SkeletonSection } from '../../../ui';
import { TieCard } from './TieCard';

const SCREEN_MARGIN = 16;
const LINE_WIDTH = 12;
const CARD_GAP = 12;
const MIN_CARD_HEIGHT = 128;
const MAX_CARD_WIDTH = 400;
/** Leaves the edge of the next round in view, which shows that the bracket scrolls. */
const NEXT_ROUND_WIDTH = 36;
const SKELETON_TIE_COUNT = 4;

interface BracketColumnsProps {
  rounds: Bracket['rounds'];
  timeZone: string;
}

function findCurrentRoundIndex(rounds: Bracket['rounds']): number {
  const index = rounds.findIndex((round) => round.ties.some((tie) => tie.decidedBy === null));
  return index === -1 ? rounds.length - 1 : index;
}

/**
 * One column a round, opened at the round in play. The bracket is only as tall as the round in
 * view, so a final is never thousands of points down the screen.
 */
export function BracketColumns({ rounds, timeZone }: BracketColumnsProps): ReactNode {
  const { i18n } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const currentRoundIndex = findCurrentRoundIndex(rounds);
  const [visibleRoundIndex, setVisibleRoundIndex] = useState(0);
  const [cardHeight, setCardHeight] = useState(MIN_CARD_HEIGHT);
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const cardWidth = Math.min(contentWidth - NEXT_ROUND_WIDTH, MAX_CARD_WIDTH);
  const columnWidth = cardWidth + 2 * LINE_WIDTH;
  const rowHeight = cardHeight + CARD_GAP;
  const height = rowHeight * (rounds[visibleRoundIndex]?.ties.length ?? 1);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: currentRoundIndex * columnWidth, animated: false });
  }, [currentRoundIndex, columnWidth]);

  function createRoundLink(index: number): { label: string; onPress(): void } | undefined {
    const round = rounds[index];
    return (
      round && {
        label: `‹ ${formatKnockoutRoundName(i18n, round.teamCount)}`,
        onPress: () =>
          scrollView.current?.scrollTo({ x: index * columnWidth, animated: !isMotionReduced }),
      }
    );
  }

  function getCardStyle({ teamCount }: { teamCount: number }): { width: number } {
    return { width: teamCount === 2 ? contentWidth : cardWidth };
  }

  function measureCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCardHeight((maxHeight) => Math.max(maxHeight, layout.height));
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={columnWidth}
      decelerationRate="fast"
      scrollEventThrottle={32}
      style={styles.scrollView}
      contentContainerStyle={styles.columns}
      onScroll={({ nativeEvent }) =>
        setVisibleRoundIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / columnWidth)))
      }
    >
      {rounds.map((round, index) => (
        <Column key={round.teamCount} gap={4}>
          <View style={getCardStyle(round)}>
            <Section
              title={formatBracketRoundName(i18n, round)}
              action={createRoundLink(index - 1)}
              hasOneLineHeader
            />
          </View>
          <View style={styles.ties(height)}>
            {round.ties.map((tie) => (
              <Row
                key={tie.position}
                style={{ height: Math.max(rowHeight, height / round.ties.length) }}
              >
                <View style={getCardStyle(round)} onLayout={measureCard}>
                  <TieCard tie={tie} timeZone={timeZone} />
                </View>
                {round.teamCount > 2 && (
                  <View style={styles.lines}>
                    {index >= visibleRoundIndex && !rounds[index + 1]?.isReseeded && (
                      <WinnerLine position={tie.position} />
                    )}
                  </View>
                )}
              </Row>
            ))}
          </View>
        </Column>
      ))}
    </ScrollView>
  );
}

export function BracketSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <SkeletonSection>
        {Array.from({ length: SKELETON_TIE_COUNT }, (_, index) => (
          <RowCard key={index}>
            <View>
              <SkeletonRow index={0} height={40} />
              <SkeletonRow index={1} height={40} />
            </View>
            <Column align="center" padding={18}>
              <Skeleton width="40%" height={12} />
            </Column>
          </RowCard>
        ))}
      </SkeletonSection>
    </View>
  );
}

/** Joins a tie to its neighbour. The upper one of the two also draws the line to the next round. */
function WinnerLine({ position }: { position: number }): ReactNode {
  if (position % 2 === 1) return <View style={[styles.line, styles.lowerLine]} />;
  return (
    <>
      <View style={[styles.line, styles.upperLine]} />
      <View style={[styles.line, styles.nextRoundLine]} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  columns: { paddingHorizontal: SCREEN_MARGIN },
  skeleton: { marginRight: NEXT_ROUND_WIDTH },
  ties: (height: number) => ({ height, overflow: 'hidden' }),
  lines: { width: 2 * LINE_WIDTH, alignSelf: 'stretch' },
  line: {
    position: 'absolute',
    width: LINE_WIDTH,
    height: '50%',
    borderColor: theme.colors.borderStrong,
  },
  upperLine: { bottom: 0, borderTopWidth: 2, borderRightWidth: 2, borderTopRightRadius: 8 },
  lowerLine: { top: 0, borderBottomWidth: 2, borderRightWidth: 2, borderBottomRightRadius: 8 },
  nextRoundLine: { right: 0, bottom: 0, borderBottomWidth: 2 },
}));
