import { defineNamespace } from '../define-namespace';

export const consoleCommunity = defineNamespace({
  en: {
    subtitle: 'What players and fans post in the app. Aim to review each report within 24 hours.',
    tabs: { reported: 'Reported', recent: 'Recent', hidden: 'Hidden', barred: 'Barred' },
    emptyTitles: {
      reported: 'Nothing to review',
      recent: 'No posts yet',
      hidden: 'Nothing is hidden',
      barred: 'Nobody is barred',
    },
    emptyMessages: {
      reported:
        'When someone reports a post or comment, it appears here and the phone app notifies you.',
      recent: 'Players, referees and followers post from the app’s Community tab.',
      hidden: 'What you hide stays here, so that you can restore it.',
      barred: 'To stop someone from posting, open the menu on one of their posts.',
    },
    commentOn: 'Comment on “{{body}}”',
    showMore: 'Show more',
    hiddenBadge: 'Hidden',
    barredBadge: 'Barred',
    bar: 'Bar from posting',
    barTitle: 'Bar {{name}}?',
    barMessage: 'They can still read, but not post or comment in this league. Their posts stay.',
    barred: '{{name}} can no longer post',
    unbar: 'Unbar',
    unbarred: '{{name}} can post again',
    person: 'Person',
    since: 'Since',
    date: 'Date',
    text: 'Text',
    reports: 'Reports',
  },
  es: {
    subtitle:
      'Lo que publican jugadores y aficionados en la app. Revisa cada denuncia en 24 horas.',
    tabs: { reported: 'Denuncias', recent: 'Recientes', hidden: 'Oculto', barred: 'Vetos' },
    emptyTitles: {
      reported: 'Nada que revisar',
      recent: 'Aún no hay publicaciones',
      hidden: 'No hay nada oculto',
      barred: 'No hay nadie vetado',
    },
    emptyMessages: {
      reported:
        'Cuando alguien denuncie una publicación o un comentario, lo verás aquí y la app del móvil te avisará.',
      recent: 'Jugadores, árbitros y seguidores publican desde la pestaña Comunidad de la app.',
      hidden: 'Lo que ocultes se queda aquí para que puedas restaurarlo.',
      barred: 'Para impedir que alguien publique, abre el menú de una de sus publicaciones.',
    },
    commentOn: 'Comentario en «{{body}}»',
    showMore: 'Ver más',
    hiddenBadge: 'Oculto',
    barredBadge: 'Con veto',
    bar: 'Vetar en la comunidad',
    barTitle: '¿Vetar a {{name}}?',
    barMessage:
      'Podrá leer, pero no publicar ni comentar en esta liga. Lo ya publicado se mantiene.',
    barred: '{{name}} ya no puede publicar',
    unbar: 'Quitar veto',
    unbarred: '{{name}} puede volver a publicar',
    person: 'Persona',
    since: 'Desde',
    date: 'Fecha',
    text: 'Texto',
    reports: 'Denuncias',
  },
});
