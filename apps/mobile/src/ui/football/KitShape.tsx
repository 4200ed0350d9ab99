import type { Kit, KitPattern } from '@league/domain';
import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

interface KitShapeProps {
  shape: { outline: string; patterns: Record<KitPattern, string> };
  kit: Kit;
  isOnKit: boolean;
  outlineWidth: number;
}

/** An outline filled with a kit, inside an Svg. The stroke keeps white and black kits visible. */
export function KitShape({ shape, kit, isOnKit, outlineWidth }: KitShapeProps): ReactNode {
  const { colors, isHighContrast } = useUnistyles().theme;
  const clipId = useId();
  const pattern = shape.patterns[kit.pattern];
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={shape.outline} />
        </ClipPath>
      </Defs>
      <Path d={shape.outline} fill={kit.primaryColor} />
      {pattern ? <Path d={pattern} fill={kit.secondaryColor} clipPath={`url(#${clipId})`} /> : null}
      <Path
        d={shape.outline}
        fill="none"
        stroke={isOnKit ? colors.onKit : colors.text}
        strokeOpacity={isOnKit || isHighContrast ? 1 : 0.4}
        strokeWidth={outlineWidth}
        strokeLinejoin="round"
      />
    </>
  );
}
