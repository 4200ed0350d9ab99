import { defineNamespace } from '../define-namespace';

/** The console's Playoffs page. */
export const playoffs = defineNamespace({
  en: {
    title: 'Playoffs',
    subtitle: 'Groups, the knockout bracket and the next season',
    emptyTitle: 'No bracket yet',
    emptyMessage:
      'Seed the playoffs from the standings when the league ends, or draw a cup that is knockout from its first match.',
    tooFewTeams: 'A bracket needs at least two teams.',
    columns: { round: 'Round', winner: 'Winner', decision: 'Decision' },
    remove: {
      action: 'Remove bracket',
      description: 'Its matches are deleted, with their dates and referees. The standings stay.',
      done: 'Bracket removed',
    },
    groups: {
      title: 'Groups',
      singleTable: 'Every team plays in one table.',
      ownTables: 'Each group has its own table.',
      edit: 'Edit groups',
      description:
        'Teams keep their results. If the fixtures are already published, generate them again afterwards.',
      count: 'Number of groups',
      none: 'No groups',
      ungrouped: 'In no group',
      groupOf: 'Group of {{team}}',
      tooSmall: 'Each group needs at least two teams.',
      done: 'Groups saved',
    },
    qualifiers: {
      label: 'Teams that qualify',
      description: 'Their positions are marked in the standings.',
      none: 'Not decided',
      done: 'Qualifying positions saved',
    },
    drawAtRandom: 'Draw at random',
    setup: {
      title: 'Set up playoffs',
      teams: 'Teams',
      seeding: 'Seeding',
      fromTables: 'From the standings',
      manual: 'In my own order',
      teamCount: 'Number of teams',
      tablesHint:
        'Higher positions get higher seeds. Teams of one group are kept apart in the first round where possible.',
      manualHint: 'The first {{teamCount}} teams play, and the highest seed meets the lowest.',
      byes_one: 'The highest seed gets a bye.',
      byes_other: 'The {{count}} highest seeds get a bye.',
      seedOf: 'Seed of {{team}}',
      rounds: 'Rounds',
      roundsHint:
        'Matches on one pitch follow one another. You can move each of them later in Fixtures.',
      legCount: 'Format',
      oneLeg: 'One match',
      twoLegs: 'Two legs',
      levelTieRule: 'If level',
      shootout: 'Penalty shoot-out',
      higher_seed: 'Higher seed wins',
      reseed: 'Reseed: the highest seed left meets the lowest',
      thirdPlace: 'Play a third-place match',
      rules: 'Players',
      resetsYellows: 'Yellow card counts start again in the playoffs',
      resetsYellowsHint: 'Suspensions always carry over.',
      minAppearances: 'League matches that a player needs',
      minAppearancesHint:
        'The referee is warned about anyone with fewer. With 0, everyone can play.',
      invalidDates: 'Give every match a date and a time, each later than the round before.',
      unconfirmed_one:
        '1 league match has no confirmed result. The seeds won’t change when it does.',
      unconfirmed_other:
        '{{count}} league matches have no confirmed result. The seeds won’t change when they do.',
      preview: 'Preview',
      create: 'Create bracket',
      done: 'Bracket created',
    },
    nextSeason: {
      action: 'Start next season',
      description:
        'Teams, groups, squads, staff, rules, prices, pitches, followers and unserved suspensions carry over. Results and balances stay in this season, which remains readable. The entry fee starts at 0.',
      name: 'Name of the new season',
      noChampion: 'The playoffs have no champion yet. Later suspensions won’t carry over.',
      done: 'Season {{season}} started',
    },
  },
  es: {
    title: 'Eliminatorias',
    subtitle: 'Grupos, cuadro de eliminatorias y siguiente temporada',
    emptyTitle: 'Aún no hay cuadro',
    emptyMessage:
      'Crea los cruces a partir de la clasificación al acabar la liga, o sortea una copa por eliminatorias desde el primer partido.',
    tooFewTeams: 'Un cuadro necesita al menos dos equipos.',
    columns: { round: 'Ronda', winner: 'Ganador', decision: 'Desenlace' },
    remove: {
      action: 'Eliminar cuadro',
      description: 'Se borran sus partidos, con sus fechas y árbitros. La clasificación no cambia.',
      done: 'Cuadro eliminado',
    },
    groups: {
      title: 'Grupos',
      singleTable: 'Todos los equipos comparten clasificación.',
      ownTables: 'Cada grupo tiene su clasificación.',
      edit: 'Editar grupos',
      description:
        'Los equipos conservan sus resultados. Si el calendario ya está publicado, genéralo de nuevo después.',
      count: 'Número de grupos',
      none: 'Sin grupos',
      ungrouped: 'Sin grupo',
      groupOf: 'Grupo de {{team}}',
      tooSmall: 'Cada grupo necesita al menos dos equipos.',
      done: 'Grupos guardados',
    },
    qualifiers: {
      label: 'Equipos que se clasifican',
      description: 'Sus puestos se marcan en la clasificación.',
      none: 'Sin decidir',
      done: 'Puestos de clasificación guardados',
    },
    drawAtRandom: 'Sortear',
    setup: {
      title: 'Preparar eliminatorias',
      teams: 'Equipos',
      seeding: 'Cabezas de serie',
      fromTables: 'Según la clasificación',
      manual: 'En mi propio orden',
      teamCount: 'Número de equipos',
      tablesHint:
        'El orden sigue la clasificación. Si es posible, los equipos de un grupo no se cruzan en la primera ronda.',
      manualHint: 'Juegan los {{teamCount}} primeros, y el primero se cruza con el último.',
      byes_one: 'El primero queda exento de la primera ronda.',
      byes_other: 'Los {{count}} primeros quedan exentos de la primera ronda.',
      seedOf: 'Puesto de {{team}}',
      rounds: 'Rondas',
      roundsHint:
        'Los partidos de un mismo campo van seguidos. Luego puedes mover cada uno en Calendario.',
      legCount: 'Formato',
      oneLeg: 'Partido único',
      twoLegs: 'Ida y vuelta',
      levelTieRule: 'Si hay empate',
      shootout: 'Tanda de penaltis',
      higher_seed: 'Gana el mejor clasificado',
      reseed: 'Nuevos cruces: el mejor clasificado contra el peor',
      thirdPlace: 'Jugar el partido por el tercer puesto',
      rules: 'Jugadores',
      resetsYellows: 'Las amarillas vuelven a cero en las eliminatorias',
      resetsYellowsHint: 'Las sanciones siempre se mantienen.',
      minAppearances: 'Partidos de liga que necesita un jugador',
      minAppearancesHint: 'Se avisa al árbitro de quien tenga menos. Con 0 pueden jugar todos.',
      invalidDates: 'Pon fecha y hora a cada partido, siempre después de la ronda anterior.',
      unconfirmed_one:
        '1 partido de liga no tiene resultado confirmado. Los cruces no cambiarán cuando lo tenga.',
      unconfirmed_other:
        '{{count}} partidos de liga no tienen resultado confirmado. Los cruces no cambiarán cuando lo tengan.',
      preview: 'Vista previa',
      create: 'Crear cuadro',
      done: 'Cuadro creado',
    },
    nextSeason: {
      action: 'Empezar nueva temporada',
      description:
        'Se mantienen equipos, grupos, plantillas, organización, árbitros, reglas, tarifas, campos, seguidores y sanciones pendientes. Los resultados y los saldos se quedan en esta temporada, que se puede seguir consultando. La inscripción empieza en 0.',
      name: 'Nombre de la nueva temporada',
      noChampion:
        'Las eliminatorias aún no tienen campeón. Las sanciones posteriores no pasarán a la nueva temporada.',
      done: 'Temporada {{season}} creada',
    },
  },
});
