import type { ApiClient } from '../client/api-client';
import type { MatchDetail } from '../schemas/match';
import { applyLiveMessage, HEARTBEAT_INTERVAL_MS, type LiveMessage } from './live-messages';

// A suspended phone's socket can die without a close event.
const MESSAGE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS * 1.5;
const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export interface MatchListener {
  onMatch(match: MatchDetail): void;
  onDisconnect(): void;
}

export interface MatchSubscription {
  /** Replaces the socket at once, which reloads the match. */
  reconnect(): void;
  close(): void;
}

/** Follows one match over a WebSocket, and reconnects after a gap, a timeout or a close. */
export function subscribeToMatch(
  api: ApiClient,
  matchId: string,
  listener: MatchListener,
): MatchSubscription {
  const url = `${api.baseUrl.replace(/^http/, 'ws')}/api/matches/${encodeURIComponent(matchId)}/live`;
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let match: MatchDetail | null = null;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function handleFailure(): void {
    closeSocket();
    listener.onDisconnect();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the viewers of a restarted server over time.
    setTimer(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  function handleMessage(message: LiveMessage): void {
    match = applyLiveMessage(match, message);
    if (!match) return handleFailure();
    failureCount = 0;
    setTimer(handleFailure, MESSAGE_TIMEOUT_MS);
    listener.onMatch(match);
  }

  function openSocket(): void {
    closeSocket();
    socket = api.openSocket(url);
    socket.onopen = () => socket?.send(api.getAccessToken() ?? '');
    socket.onmessage = (event) => handleMessage(JSON.parse(String(event.data)) as LiveMessage);
    socket.onclose = handleFailure;
    // A close event follows every error.
    socket.onerror = () => undefined;
    setTimer(handleFailure, MESSAGE_TIMEOUT_MS);
  }

  openSocket();
  return { reconnect: openSocket, close: closeSocket };
}
