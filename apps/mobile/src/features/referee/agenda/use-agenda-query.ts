import { getThumbnailUrl, type ApiError, type MatchSummary, type RefereeMatch } from '@league/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice, useOutbox } from '../../../services/services-context';

function listImagePaths({ homeTeam, awayTeam, rosters }: RefereeMatch): string[] {
  const photoUrls = [...rosters.home, ...rosters.away].map((player) => player.photoUrl);
  return [homeTeam.crestUrl, awayTeam.crestUrl, ...photoUrls]
    .filter((url) => url !== null)
    .map(getThumbnailUrl);
}

/** Stores the agenda's matches and photos for offline use. `data` holds the distant matches only. */
export function useAgendaQuery({ enabled = true } = {}): UseQueryResult<MatchSummary[], ApiError> {
  const { images, serverUrl } = useDevice();
  const outbox = useOutbox();
  return useQuery({
    queryKey: ['agenda'],
    async queryFn() {
      const { matches, distantMatches } = await outbox.loadAgenda();
      const imagePaths = [...new Set(matches.flatMap(listImagePaths))];
      void images.prefetchImages(imagePaths.map((path) => serverUrl + path));
      return distantMatches;
    },
    enabled,
  });
}
