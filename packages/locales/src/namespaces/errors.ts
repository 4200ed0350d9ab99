import type { ApiErrorCode } from '@league/api';
import { defineNamespace } from '../define-namespace';

export const errors = defineNamespace<Record<ApiErrorCode, string>>({
  en: {
    network_error: 'This needs a connection. Check your signal and try again.',
    timeout: 'The server took too long to answer. Try\u00A0again.',
    invalid_response:
      'The server can’t be reached. If this Wi-Fi has a sign-in page, open it first.',
    invalid_input: 'Something you entered isn’t valid. Check it and try again.',
    unauthenticated: 'Sign in to continue.',
    forbidden: 'You don’t have permission to do this.',
    not_found: 'It was deleted, or it belongs to a private league.',
    payload_too_large: 'That is too large to send.',
    rate_limited: 'Too many attempts. Wait a moment and try again.',
    internal_error: 'Something went wrong on our side. Try\u00A0again.',
    service_unavailable: 'The service is unavailable right now. Try again in a moment.',

    code_incorrect: 'That code isn’t right. Check the latest email.',
    code_expired: 'That code has expired. Ask for a new one.',
    code_locked: 'Too many wrong attempts. Ask for a new code.',
    too_many_codes: 'Too many codes for this address. Try again in an hour.',

    last_organizer: 'A league needs an organizer. Add another one first, or delete the league.',
    team_already_replaced: 'Another team has already replaced this one.',
    team_has_matches:
      'This team has already played or is in the playoffs. Withdraw it instead. If its results were imported by mistake, annul them there and then delete it.',
    team_name_taken: 'This league already has a team with that name.',
    team_not_in_league: 'That team isn’t in this league.',
    team_withdrawn: 'This team has withdrawn from the league.',
    too_many_teams: 'A league can have up to 128 teams.',

    player_not_claimable: 'That player card isn’t available. Choose another, or ask your captain.',
    player_not_claimed: 'Nobody has claimed this player card.',
    player_not_in_team: 'That player is no longer in the squad.',
    roster_closed: 'The squad deadline has passed. Ask an organizer to make this change.',
    sanction_ended: 'This suspension has already ended.',
    shirt_number_taken: 'Number already taken',

    already_in_league: 'You already play in this league',
    invite_expired: 'Invite expired',
    invite_revoked: 'Invite revoked',
    invite_unknown: 'Invite not found',
    invite_used_up: 'Invite used up',
    too_many_follows: 'You follow too many teams and leagues. Unfollow one first.',
    too_many_unknown_invites: 'Too many wrong codes',

    image_invalid: 'That file isn’t a JPEG or PNG picture.',
    image_too_large: 'That picture is too large. Use one of up to 5 MB and 50 megapixels.',
    media_unavailable: 'Pictures can’t be saved right now. Try again later.',

    follow_required: 'Follow this league to post and comment.',
    posting_barred: 'The organizers have barred you from posting in this league.',
    text_not_allowed: 'That includes offensive language. Reword it and try again.',

    invalid_match_status: 'That can’t be done at this point of the match.',
    kickoff_in_future: 'This match has a result, so its date must be in the past.',
    match_changed: 'The match changed while you were looking. Check it again.',
    match_has_conflict: 'Review this match’s conflict first.',
    referee_not_in_league: 'That person isn’t a referee in this league.',
    reminded_recently: 'The referee was reminded less than 10 minutes ago.',

    knockout_exists: 'The playoff bracket is already drawn. Remove it first.',
    knockout_started: 'A playoff match has started, so the bracket can’t be removed.',
    next_match_started:
      'This result can’t be reopened: the playoff match that follows from it has already started.',
    next_season_exists: 'The next season has already been started.',
    round_in_knockout:
      'League matches must be in a round before the playoffs. Choose an earlier round, or remove the bracket first.',
    shootout_required:
      'The tie is level. Save any change without confirming, add the penalty shoot-out to its last match, then confirm.',
    team_in_knockout:
      'This team is in the playoff bracket. Withdraw it, or remove the bracket first.',
    tie_lacks_teams:
      'This match is waiting for its teams. Confirm the previous playoff round first.',
    tie_needs_winner: 'A playoff match can’t be cancelled. Postpone it or enter a walkover.',
    match_not_in_league: 'That match isn’t in this league.',
    not_enough_slots:
      'A round has more matches than the week has slots. Add a pitch or a kick-off time.',
    nothing_to_schedule: 'There are no unplayed matches to schedule.',
    venue_name_taken: 'This league already has a pitch with that name.',

    import_row_rejected:
      'A row can no longer be imported, so nothing was saved. Check the preview.',

    currency_in_use: 'The currency can’t change once the ledger has entries.',
    entry_already_reversed: 'That entry has already been reversed.',
    team_has_ledger_entries: 'This team has charges or payments. Reverse them in Finances first.',

    id_reused: 'A different version of this entry is already saved.',
    player_not_in_league: 'That player isn’t in this team.',
    team_not_in_match: 'That team isn’t playing this match.',
    too_many_events: 'A match can have up to 1,000 entries.',
  },
  es: {
    network_error: 'Hace falta conexión. Comprueba la cobertura y vuelve a intentarlo.',
    timeout: 'El servidor ha tardado demasiado. Vuelve a intentarlo.',
    invalid_response:
      'No hay conexión con el servidor. Si esta wifi tiene página de acceso, ábrela primero.',
    invalid_input: 'Algún dato no es válido. Revísalo y vuelve a intentarlo.',
    unauthenticated: 'Inicia sesión para continuar.',
    forbidden: 'No tienes permiso para hacer esto.',
    not_found: 'Se ha eliminado o pertenece a una liga privada.',
    payload_too_large: 'Es demasiado grande para enviarlo.',
    rate_limited: 'Demasiados intentos. Espera un momento y vuelve a probar.',
    internal_error: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
    service_unavailable: 'El servicio no está disponible. Prueba dentro de un momento.',

    code_incorrect: 'El código no es correcto. Mira el último correo.',
    code_expired: 'El código ha caducado. Pide uno nuevo.',
    code_locked: 'Demasiados intentos fallidos. Pide un código nuevo.',
    too_many_codes: 'Demasiados códigos para esta dirección. Prueba dentro de una hora.',

    last_organizer: 'La liga necesita un organizador. Añade otro antes o elimina la liga.',
    team_already_replaced: 'Otro equipo ya ha sustituido a este.',
    team_has_matches:
      'Este equipo ya ha jugado o está en las eliminatorias. Puedes retirarlo. Si sus resultados se importaron por error, anúlalos al retirarlo y luego elimínalo.',
    team_name_taken: 'Ya hay un equipo con ese nombre en esta liga.',
    team_not_in_league: 'Ese equipo no está en esta liga.',
    team_withdrawn: 'Este equipo se ha retirado de la liga.',
    too_many_teams: 'Una liga puede tener hasta 128 equipos.',

    player_not_claimable: 'Esa ficha no está disponible. Elige otra o habla con tu capitán.',
    player_not_claimed: 'Nadie ha reclamado esta ficha.',
    player_not_in_team: 'Ese jugador ya no está en la plantilla.',
    roster_closed: 'El plazo de fichas ha terminado. Pide el cambio a la organización.',
    sanction_ended: 'Esta sanción ya ha terminado.',
    shirt_number_taken: 'Ese dorsal ya está ocupado',

    already_in_league: 'Ya juegas en esta liga',
    invite_expired: 'Invitación caducada',
    invite_revoked: 'Invitación anulada',
    invite_unknown: 'Invitación no encontrada',
    invite_used_up: 'Invitación agotada',
    too_many_follows: 'Sigues demasiados equipos y ligas. Deja de seguir alguno antes.',
    too_many_unknown_invites: 'Demasiados códigos incorrectos',

    image_invalid: 'Ese archivo no es una imagen JPEG o PNG.',
    image_too_large: 'La imagen es demasiado grande. Usa una de hasta 5 MB y 50 megapíxeles.',
    media_unavailable: 'Ahora no se pueden guardar imágenes. Prueba más tarde.',

    follow_required: 'Sigue esta liga para publicar y comentar.',
    posting_barred: 'La organización te ha retirado el permiso para publicar en esta liga.',
    text_not_allowed: 'El texto incluye lenguaje ofensivo. Cámbialo y vuelve a probar.',

    invalid_match_status: 'No se puede hacer en este momento del partido.',
    kickoff_in_future: 'Este partido tiene resultado, así que su fecha debe ser pasada.',
    match_changed: 'El partido ha cambiado mientras lo mirabas. Revísalo de nuevo.',
    match_has_conflict: 'Revisa antes el conflicto de este partido.',
    referee_not_in_league: 'Esa persona no arbitra en esta liga.',
    reminded_recently: 'Ya se envió un aviso hace menos de 10 minutos.',

    knockout_exists: 'El cuadro de eliminatorias ya está creado. Elimínalo primero.',
    knockout_started:
      'Ya ha empezado un partido de las eliminatorias, así que el cuadro no se puede eliminar.',
    next_match_started:
      'Este resultado no se puede reabrir: el partido de la siguiente ronda ya ha empezado.',
    next_season_exists: 'La siguiente temporada ya está creada.',
    round_in_knockout:
      'Los partidos de liga van antes de las eliminatorias. Elige una jornada anterior o elimina primero el cuadro.',
    shootout_required:
      'La eliminatoria está empatada. Guarda los cambios sin confirmar, añade la tanda de penaltis al último partido y confirma.',
    team_in_knockout:
      'Este equipo está en el cuadro de eliminatorias. Retíralo o elimina primero el cuadro.',
    tie_lacks_teams: 'Este partido aún no tiene equipos. Confirma primero la ronda anterior.',
    tie_needs_winner:
      'Un partido de eliminatoria no se puede cancelar. Aplázalo o anota una incomparecencia.',
    match_not_in_league: 'Ese partido no es de esta liga.',
    not_enough_slots:
      'La jornada tiene más partidos que franjas la semana. Añade un campo o un horario.',
    nothing_to_schedule: 'No quedan partidos sin jugar que programar.',
    venue_name_taken: 'Ya hay un campo con ese nombre en esta liga.',

    import_row_rejected:
      'Una fila ya no se puede importar y no se ha guardado nada. Revisa la vista previa.',

    currency_in_use: 'La moneda no se puede cambiar cuando ya hay movimientos.',
    entry_already_reversed: 'Ese movimiento ya está anulado.',
    team_has_ledger_entries: 'Este equipo tiene cargos o pagos. Anúlalos antes en Cuentas.',

    id_reused: 'Ya hay guardada otra versión de esta anotación.',
    player_not_in_league: 'Ese jugador no está en este equipo.',
    team_not_in_match: 'Ese equipo no juega este partido.',
    too_many_events: 'Un partido puede tener hasta 1000 anotaciones.',
  },
});
