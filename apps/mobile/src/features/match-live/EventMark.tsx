import type { MatchEvent } from '@league/api';
import { formatMatchMinute, type PlayerEventType, type TimelineEntry } from '@league/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EventIcon, Icon, Row, Text } from '../../ui';

const ICON_SIZE = 14;

interface EventMarkProps {
  entry: TimelineEntry<MatchEvent>;
  playerId: string;
}

/** A goal, card or substitution under a player's name in a roster. */
export function EventMark({ entry: { event, type }, playerId }: EventMarkProps): ReactNode {
  const { t } = useTranslation(['matchLive', 'match']);
  if (type !== 'sub') {
    return (
      <View role="img" aria-label={t(`match:event.${type}`)}>
        <EventIcon type={type as PlayerEventType | 'second_yellow'} size={ICON_SIZE} />
      </View>
    );
  }
  const isIncoming = event.incomingPlayerId === playerId;
  const color = isIncoming ? 'primary' : 'danger';
  const minute = formatMatchMinute(event);
  return (
    <Row role="img" aria-label={t(isIncoming ? 'substitutedIn' : 'substitutedOut', { minute })}>
      <Icon icon={isIncoming ? ArrowUp : ArrowDown} size={ICON_SIZE} color={color} />
      <Text variant="micro" color={color}>
        {minute}
      </Text>
    </Row>
  );
}
