import type { MatchSummary } from '@league/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useDevice } from '../../services/services-context';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

/** A row of a RowCard that opens directions to the venue. */
export function VenueRow({ venue }: { venue: NonNullable<MatchSummary['venue']> }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  return (
    <Touchable
      role="link"
      style={styles.row}
      onPress={() => void links.openDirections(venue.address ?? venue.name)}
    >
      <Icon icon={MapPin} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.name}>
        {venue.name}
      </Text>
      <Text variant="caption" weight="semibold" color="primary">
        {t('directions')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: theme.touchTarget,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  name: { flex: 1 },
}));
