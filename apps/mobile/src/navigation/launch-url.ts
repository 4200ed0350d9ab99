import { findMatchInPlay } from '../features/referee/agenda/agenda-sections';
import type { Services } from '../services/create-services';

/**
 * The link to open at launch. Android reports the link of the last launch again when it recreates
 * the activity, so a referee's match in play takes precedence over a repeated link.
 */
export async function resolveLaunchUrl(services: Services): Promise<string | null> {
  const { device, getOutbox, preferences, session } = services;
  const launchUrl = await device.links.getInitialUrl();
  const isRepeated = launchUrl !== null && launchUrl === preferences.getState().launchUrl;
  preferences.setState({ launchUrl });
  if (!isRepeated) return launchUrl;
  const match = findMatchInPlay(getOutbox(session.store.getState()).matches.getState());
  return match ? `/matches/${match.id}/console` : launchUrl;
}
