import { getThumbnailUrl } from '@league/api';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ServerImage } from './ServerImage';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** A person's photo, or their initials. A player without a photo is shown as a `Shirt`. */
export function Avatar({ name, photoUrl, size = 40 }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {photoUrl ? (
        <ServerImage path={getThumbnailUrl(photoUrl)} style={{ width: size, height: size }} />
      ) : (
        <Text variant="numeral" size={size * 0.42} color="primary" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: {
    borderRadius: theme.radii.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.primarySubtle,
  },
}));
