import {
  CLOSE_CODE_NOT_FOUND,
  createChangeMessage,
  type LiveMessage,
  type MatchDetail,
} from '@league/api';
import type { Context } from '../../context';
import { isLeagueVisible } from '../access/league-access';
import { findMatchDetail } from '../matches/match-queries';
import { encodeFrame, sendFrame, type Viewer } from './viewer';

const RETRY_DELAY_MS = 1000;

/** The viewers of one match in this process. A change is loaded and serialised once for all. */
export class MatchChannel {
  private readonly viewers = new Set<Viewer>();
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

  addViewer(viewer: Viewer): void {
    this.viewers.add(viewer);
    if (this.match) {
      this.snapshot ??= encodeFrame({ type: 'snapshot', ...this.match });
      sendFrame(viewer, this.snapshot);
    }
    void this.loadWhileStale();
  }

  removeViewer(viewer: Viewer): void {
    this.viewers.delete(viewer);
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
    const frame = encodeFrame(message);
    for (const viewer of this.viewers) sendFrame(viewer, frame);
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
      if (this.viewerCount > 0) setTimeout(() => this.loadWhileStale(), RETRY_DELAY_MS).unref();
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
    const userIds = viewers.flatMap(({ userId }) => userId ?? []);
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
    for (const { socket, userId } of viewers) {
      if (!permittedUserIds.has(userId)) socket.close(CLOSE_CODE_NOT_FOUND, 'not_found');
    }
  }
}
