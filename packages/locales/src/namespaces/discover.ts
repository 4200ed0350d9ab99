import { defineNamespace } from '../define-namespace';

/** League search, on the phone and on the public start page. */
export const discover = defineNamespace({
  en: {
    searchLabel: 'Find a league',
    searchPlaceholder: 'Name or city',
    clear: 'Clear search',
    newest: 'Newest public leagues',
    results: 'Leagues',
    noResultsTitle: 'No leagues found',
    noResultsMessage:
      'No public league matches “{{search}}”. For a private league, ask your captain for an invite.',
    emptyTitle: 'No public leagues yet',
    emptyMessage: 'Leagues appear here as soon as their organizers make them public.',
    useInvite: 'Use an invite',
  },
  es: {
    searchLabel: 'Busca una liga',
    searchPlaceholder: 'Nombre o ciudad',
    clear: 'Borrar búsqueda',
    newest: 'Últimas ligas públicas',
    results: 'Ligas',
    noResultsTitle: 'No hay resultados',
    noResultsMessage:
      'Ninguna liga pública coincide con «{{search}}». Si es privada, pide una invitación a tu capitán.',
    emptyTitle: 'Aún no hay ligas públicas',
    emptyMessage: 'Las ligas aparecerán aquí en cuanto su organización las haga públicas.',
    useInvite: 'Usar una invitación',
  },
});
