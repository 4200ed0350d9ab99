import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useDevice } from '../../services/services-context';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** A `/media/…` path from a response. */
  path: string;
}

export function ServerImage({ path, ...props }: ServerImageProps): ReactNode {
  const { serverUrl } = useDevice();
  return (
    <Image
      source={{ uri: serverUrl + path }}
      recyclingKey={path}
      accessibilityLabel=""
      {...props}
    />
  );
}
