import { listClashesEndpoint, type OrganizerMatch } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { formatClash, formatRefereeName } from '@league/locales';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';

/** Names each venue, team or referee of `match` that another match needs at that time. */
export function ClashBanner({ match }: { match: OrganizerMatch }): ReactNode {
  const { i18n } = useTranslation();
  const { data } = useApiQuery(listClashesEndpoint, { params: { id: match.league.id }, query: {} });
  const messages = data?.clashes
    .filter(({ matchId, otherMatchId }) => [matchId, otherMatchId].includes(match.id))
    .map((clash) => formatClash(i18n, clash, match, formatRefereeName(i18n, match)));
  return [...new Set(messages)].map((message) => (
    <Banner key={message} tone="warning" icon={TriangleAlert} message={message} />
  ));
}
