import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Device } from '../device';

/**
 * On Android, a release fails once the activity is destroyed, and the library keeps that tag. While
 * it holds any tag, it does not keep the next activity's screen on.
 */
export function createNativeKeepAwake(): Device['keepScreenAwake'] {
  const unreleasedTags: string[] = [];

  function releaseTag(tag: string): void {
    deactivateKeepAwake(tag).catch(() => unreleasedTags.push(tag));
  }

  return () => {
    unreleasedTags.splice(0).forEach(releaseTag);
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => releaseTag(tag);
  };
}
