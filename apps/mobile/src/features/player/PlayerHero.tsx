import type { PlayerCard } from '@league/api';
import { formatPlayerName } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  BackHeader,
  Column,
  Crest,
  Icon,
  KitCaption,
  Row,
  ServerImage,
  Shirt,
  Skeleton,
  Text,
  Touchable,
} from '../../ui';

/** How far the statistics card covers the bottom of the hero. */
export const HERO_OVERLAP = 28;
const MAX_PORTRAIT_SIZE = 168;
const MAX_NAME_SIZE = 46;
const MAX_NAME_LINE_COUNT = 4;
const CHARACTER_WIDTH_EM = 0.5;

/** Estimates the largest font size at which `name` fits its lines without breaking a word. */
function getNameSize(name: string, columnWidth: number): number {
  const wordLengths = name.split(/[\s-]+/).map((word) => word.length);
  const lineLength = Math.max(...wordLengths, name.length / MAX_NAME_LINE_COUNT);
  return Math.min(MAX_NAME_SIZE, columnWidth / (lineLength * CHARACTER_WIDTH_EM));
}

function getPortraitSize(windowWidth: number): number {
  return Math.min(MAX_PORTRAIT_SIZE, windowWidth * 0.4);
}

function Portrait({ player, size }: { player: PlayerCard; size: number }): ReactNode {
  const { photoUrl, shirtNumber, team } = player;
  if (photoUrl === null)
    return <Shirt kit={team.kit} shirtNumber={shirtNumber} size={size} isOnKit />;
  return (
    <View style={[styles.photoFrame, { width: size, height: size }]}>
      <ServerImage path={photoUrl} style={{ flex: 1 }} />
      <View style={styles.numberTag}>
        <Text variant="title" align="center">
          {shirtNumber}
        </Text>
      </View>
    </View>
  );
}

interface PlayerHeroProps {
  player: PlayerCard;
  onEditPhoto(): void;
}

export function PlayerHero({ player, onEditPhoto }: PlayerHeroProps): ReactNode {
  const { t, i18n } = useTranslation(['player', 'roster']);
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { team, shirtNumber } = player;
  const name = formatPlayerName(i18n, player.displayName, shirtNumber);
  const addPhotoLabel = t(player.isOwner ? 'addOwnPhoto' : 'addPhoto');
  return (
    <Row gap={12} style={styles.hero}>
      <Column grow>
        {player.isCaptain && player.isActive && (
          <KitCaption weight="semibold">{t('roster:captain')}</KitCaption>
        )}
        <Text
          role="heading"
          variant="display"
          size={getNameSize(name, width * 0.44)}
          color="onKit"
          allowFontScaling={false}
        >
          {name}
        </Text>
        <Touchable
          style={styles.link}
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        >
          <Crest team={team} isOnKit />
          <Text weight="semibold" color="onKit" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {team.name}
          </Text>
        </Touchable>
        {player.canEditIdentity && (
          <Touchable style={styles.link} onPress={onEditPhoto}>
            <Icon icon={Camera} size={22} color="onKit" />
            <KitCaption>{player.photoUrl === null ? addPhotoLabel : t('changePhoto')}</KitCaption>
          </Touchable>
        )}
      </Column>
      <View accessible role="img" aria-label={t('selectNumber', { shirtNumber })}>
        <Portrait player={player} size={getPortraitSize(width)} />
      </View>
    </Row>
  );
}

export function PlayerHeroSkeleton(): ReactNode {
  const portraitSize = getPortraitSize(useWindowDimensions().width);
  return (
    <>
      <BackHeader />
      <Row gap={12} style={[styles.hero, styles.skeleton]}>
        <Column grow gap={16}>
          <Skeleton width="80%" height={36} />
          <Skeleton width="60%" height={14} />
        </Column>
        <Skeleton width={portraitSize} height={portraitSize} radius={24} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: HERO_OVERLAP + 12 },
  skeleton: { paddingBottom: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44, paddingVertical: 6 },
  photoFrame: {
    overflow: 'hidden',
    borderRadius: theme.radii.sheet,
    borderWidth: 3,
    borderColor: theme.colors.surface,
    backgroundColor: theme.colors.surfaceMuted,
  },
  numberTag: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    minWidth: 44,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderTopLeftRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  },
}));
