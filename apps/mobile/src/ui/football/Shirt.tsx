import type { Kit } from '@league/domain';
import { getReadableTextColor, hasNumberPanel, SHIRT } from '@league/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { Avatar } from '../content/Avatar';
import { FONT_FAMILIES } from '../theme/themes';
import { KitShape } from './KitShape';

interface ShirtProps {
  kit: Kit;
  shirtNumber: number | null;
  size?: number;
  /** Outlines it in white, for a KitGradient. */
  isOnKit?: boolean;
}

export function Shirt({ kit, shirtNumber, size = 40, isOnKit = false }: ShirtProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SHIRT.width} ${SHIRT.height}`}>
        <KitShape shape={SHIRT} kit={kit} isOnKit={isOnKit} outlineWidth={size > 80 ? 2 : 3} />
        {shirtNumber !== null && (
          <>
            {hasNumberPanel(kit) && <Rect {...SHIRT.numberPanel} fill={kit.primaryColor} />}
            <SvgText
              {...SHIRT.number}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.condensed}
              fill={getReadableTextColor(kit.primaryColor)}
            >
              {shirtNumber}
            </SvgText>
          </>
        )}
      </Svg>
    </View>
  );
}

/** A player's photo, or their shirt when there is none. */
export function PlayerPortrait({
  photoUrl,
  ...shirt
}: ShirtProps & { photoUrl: string | null }): ReactNode {
  return photoUrl ? <Avatar name="" photoUrl={photoUrl} size={shirt.size} /> : <Shirt {...shirt} />;
}
