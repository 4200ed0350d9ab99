import { addFollowEndpoint, type FollowTarget } from '@league/api';
import type { Demo } from './demo-types';

/** The fan follows Atlético Ribera and both public leagues. */
export async function seedFollows({ users, elevenASide, sevenASide }: Demo): Promise<void> {
  const targets: FollowTarget[] = [
    { targetType: 'team', targetId: elevenASide.featuredMatch.home.id },
    { targetType: 'league', targetId: elevenASide.id },
    { targetType: 'league', targetId: sevenASide.id },
  ];
  for (const body of targets) await users.fan.api.request(addFollowEndpoint, { body });
}
