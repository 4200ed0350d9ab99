import { HEARTBEAT_INTERVAL_MS } from '@league/api';
import type { Context } from '../../context';
import { listenForChanges, type ChangeChannel } from '../../database/change-channel';
import { MatchChannel } from './match-channel';
import type { Viewer } from './viewer';

export interface LiveHub {
  addViewer(matchId: string, viewer: Viewer): void;
  close(): Promise<void>;
}

/** Routes database change notifications to the matches that have viewers in this process. */
export function startLiveHub(context: Context): LiveHub {
  const channels = new Map<string, MatchChannel>();
  const shutdown = new AbortController();

  function handleChange(changeChannel: ChangeChannel, id: string): void {
    if (changeChannel === 'match_changed') return channels.get(id)?.markStale();
    for (const channel of channels.values()) {
      if (channel.leagueId === id || channel.leagueId === undefined) channel.markStale();
    }
  }

  const listening = listenForChanges({
    databaseUrl: context.settings.databaseUrl,
    logger: context.logger,
    signal: shutdown.signal,
    onListening: () => channels.forEach((channel) => channel.markStale()),
    onChange: handleChange,
  });
  const heartbeatTimer = setInterval(
    () => channels.forEach((channel) => channel.sendHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    addViewer(matchId, viewer) {
      const channel = channels.get(matchId) ?? new MatchChannel(context, matchId);
      channels.set(matchId, channel);
      channel.addViewer(viewer);
      viewer.socket.once('close', () => {
        channel.removeViewer(viewer);
        if (channel.viewerCount === 0) channels.delete(matchId);
      });
    },
    async close() {
      clearInterval(heartbeatTimer);
      shutdown.abort();
      await listening;
    },
  };
}
