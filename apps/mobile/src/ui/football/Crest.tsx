import { getThumbnailUrl, type TeamSummary } from '@league/api';
import { CREST } from '@league/theme';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { ServerImage } from '../content/ServerImage';
import { KitShape } from './KitShape';

interface CrestProps {
  team: Pick<TeamSummary, 'kit' | 'crestUrl'>;
  size?: number;
  /** Outlines it in white, for a KitGradient. */
  isOnKit?: boolean;
}

/** The uploaded crest, or a shield drawn from the kit. */
export const Crest = memo(function Crest({
  team,
  size = 22,
  isOnKit = false,
}: CrestProps): ReactNode {
  return (
    <View aria-hidden>
      {team.crestUrl ? (
        <ServerImage
          path={getThumbnailUrl(team.crestUrl)}
          contentFit="contain"
          style={{ width: size, height: size }}
        />
      ) : (
        <Svg width={size} height={size} viewBox={`0 0 ${CREST.width} ${CREST.height}`}>
          <KitShape
            shape={CREST}
            kit={team.kit}
            isOnKit={isOnKit}
            outlineWidth={size > 40 ? 4 : 5}
          />
        </Svg>
      )}
    </View>
  );
});
