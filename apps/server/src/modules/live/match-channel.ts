import {
  CLOSE_CODE_NOT_FOUND,
  createChangeMessage,
  type LiveMessage,
  type MatchDetail,
} from '@league/api';
import type { WebSocket } from 'ws';
import type { Context } from '../../context';
import { isLeagueVisible } from '../access/league-access';
import { findMatchDetail } from '../matches/match-queries';

// A viewer with more unsent data than this has stopped reading, and reloads when it reconnects.
const MAX_BUFFERED_BYTES = 1024 * 1024;
const TEXT_FRAME = { binary: false };

function serializeMessage(message: LiveMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** The viewers of one match in this process. A change is loaded and serialised once for all. */
export class MatchChannel {
  /** The user behind each socket; null for one admitted because the league is public. */
  private readonly viewers = new Map<WebSocket, string | null>();
  private readonly context: Context;
  private readonly matchId: string;
  private match: MatchDetail | undefined;
  private snapshot: Buffer | undefined;
  private isLoading = false;
  private isStale = true;

  constructor(context: Context, matchId: string) {
    this.context = context;
    this.matchId = matchId;
  }

  get viewerCount(): number {
    return this.viewers.size;
  }

  /** Undefined until the first load. */
  get leagueId(): string | undefined {
    return this.match?.league.id;
  }

  addViewer(socket: WebSocket, userId: string | null): void {
    this.viewers.set(socket, userId);
    if (this.match) {
      this.snapshot ??= serializeMessage({ type: 'snapshot', ...this.match });
      socket.send(this.snapshot, TEXT_FRAME);
    }
    void this.loadWhileStale();
  }

  removeViewer(socket: WebSocket): void {
    this.viewers.delete(socket);
  }

  markStale(): void {
    this.isStale = true;
    void this.loadWhileStale();
  }

  /** A stale channel retries its load and stays silent, so its viewers fall back to polling. */
  sendHeartbeat(): void {
    if (this.isStale && !this.isLoading) void this.loadWhileStale();
    else if (this.match)
      this.broadcast({ type: 'heartbeat', lastRefereeContactAt: this.match.lastRefereeContactAt });
  }

  private broadcast(message: LiveMessage): void {
    const data = serializeMessage(message);
    for (const socket of this.viewers.keys()) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(data, TEXT_FRAME);
    }
  }

  /** Changes that arrive during a load are merged into the next one. */
  private async loadWhileStale(): Promise<void> {
    if (this.isLoading) return;
    this.isLoading = true;
    try {
      while (this.isStale) {
        this.isStale = false;
        await this.loadMatch();
      }
    } catch (error) {
      this.isStale = true;
      this.context.logger.warn({ err: error, matchId: this.matchId }, 'live match did not load');
    } finally {
      this.isLoading = false;
    }
  }

  private async loadMatch(): Promise<void> {
    const match = await findMatchDetail(this.context.database, this.matchId);
    if (!match) return this.closeViewersExcept(new Set());
    if (!match.league.isPublic) await this.closeViewersWithoutAccess(match.league.id);
    const message = this.match
      ? createChangeMessage(this.match, match)
      : ({ type: 'snapshot', ...match } as const);
    this.match = match;
    this.snapshot = undefined;
    if (message) this.broadcast(message);
  }

  private async closeViewersWithoutAccess(leagueId: string): Promise<void> {
    const viewers = [...this.viewers];
    const userIds = viewers.flatMap(([, userId]) => userId ?? []);
    const permittedUsers = await this.context.database
      .selectFrom(['users', 'leagues'])
      .select('users.id')
      .where('leagues.id', '=', leagueId)
      .where((eb) => eb('users.id', '=', eb.fn.any(eb.val(userIds))))
      .where((eb) => isLeagueVisible(eb.ref('users.id')))
      .execute();
    this.closeViewersExcept(new Set(permittedUsers.map((user) => user.id)), viewers);
  }

  private closeViewersExcept(
    permittedUserIds: Set<string | null>,
    viewers = [...this.viewers],
  ): void {
    for (const [socket, userId] of viewers) {
      if (!permittedUserIds.has(userId)) socket.close(CLOSE_CODE_NOT_FOUND, 'not_found');
    }
  }
}
