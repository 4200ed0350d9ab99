import type { RefereeMatch } from '@league/api';
import {
  hasMatchEnded,
  hasMatchStarted,
  isMatchCalledOff,
  isMatchInPlay,
  isReportExpected,
} from '@league/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { SqlDatabase } from '../device/device';
import { deleteUserMatches, saveStoredMatch } from './match-tables';
import { removeSettledItems, type StoredMatch, type StoredMatches } from './stored-match';

/** One user's matches and outbox. `state` changes only after SQLite has committed the change. */
export interface MatchStore {
  state: StoreApi<StoredMatches>;
  /** One transaction. If `update` throws or the write fails, nothing changes and it rejects. */
  updateMatch(matchId: string, update: (stored: StoredMatch) => StoredMatch): Promise<void>;
  saveServerMatch(match: RefereeMatch): Promise<void>;
  saveAgenda(matches: RefereeMatch[]): Promise<void>;
  /** For a deleted account. Every later change rejects, so a late response stores nothing. */
  deleteMatches(): Promise<void>;
}

/** From play straight to scheduled is the referee's own undo of the kickoff. */
function isResultDiscarded(previous: RefereeMatch, current: RefereeMatch): boolean {
  if (isMatchInPlay(previous.status)) return isMatchCalledOff(current.status);
  return hasMatchEnded(previous.status) && !hasMatchStarted(current.status);
}

function mergeServerMatch(
  stored: StoredMatch | undefined,
  match: RefereeMatch,
  isInAgenda: boolean,
): StoredMatch {
  if (!stored) return { match, isInAgenda, draft: {}, items: [] };
  // Responses can arrive out of order.
  if (match.version < stored.match.version) return stored;
  // Unchanged parts keep their identity, which saves writes and renders.
  const sharedMatch = replaceEqualDeep(stored.match, match);
  const merged = removeSettledItems({ ...stored, match: sharedMatch, isInAgenda });
  const isDraftObsolete = merged.items.length === 0 && isResultDiscarded(stored.match, match);
  return isDraftObsolete ? { ...merged, draft: {} } : merged;
}

export function createMatchStore(
  database: SqlDatabase,
  userId: string,
  initialMatches: StoredMatches,
): MatchStore {
  const state = createStore<StoredMatches>(() => initialMatches);
  let lastCommit: Promise<unknown> = Promise.resolve();
  let isDeleted = false;

  /** Commits run one at a time, so `listChanges` sees the result of every earlier one. */
  function commitChanges(listChanges: (matches: StoredMatches) => StoredMatch[]): Promise<void> {
    const commit = lastCommit.then(async () => {
      if (isDeleted) throw new Error(`the matches of userId ${userId} are deleted`);
      const matches = state.getState();
      const changes = listChanges(matches);
      await database.runTransaction(async (execute) => {
        for (const next of changes) {
          await saveStoredMatch(execute, userId, matches[next.match.id], next);
        }
      });
      state.setState(Object.fromEntries(changes.map((next) => [next.match.id, next])));
    });
    lastCommit = commit.catch(() => undefined);
    return commit;
  }

  return {
    state,
    updateMatch: (matchId, update) =>
      commitChanges((matches) => {
        const stored = matches[matchId];
        if (!stored) throw new Error(`matchId ${matchId} is not stored on this phone`);
        return [removeSettledItems(update(stored))];
      }),
    saveServerMatch(match) {
      const isInAgenda = match.referee?.id === userId && isReportExpected(match.status);
      return commitChanges((matches) => [mergeServerMatch(matches[match.id], match, isInAgenda)]);
    },
    saveAgenda(agendaMatches) {
      const agendaIds = new Set(agendaMatches.map((match) => match.id));
      return commitChanges((matches) => [
        ...agendaMatches.map((match) => mergeServerMatch(matches[match.id], match, true)),
        ...Object.values(matches)
          .filter((stored) => stored.isInAgenda && !agendaIds.has(stored.match.id))
          .map((stored) => ({ ...stored, isInAgenda: false })),
      ]);
    },
    async deleteMatches() {
      isDeleted = true;
      await lastCommit;
      await database.runTransaction((execute) => deleteUserMatches(execute, userId));
      state.setState({}, true);
    },
  };
}
