import type { AxiosRequestConfig } from 'axios';
import type { Write } from './writes';

/** A queued write was checked when it was made, so it never waits on a clash with a colleague's. */
const SETTLING = { settleClashes: true };

/** The request that sends a write. */
export function requestOf(edit: Write): AxiosRequestConfig {
  switch (edit.type) {
    case 'createTeam':
      return { method: 'POST', url: '/teams', data: edit.body };
    case 'updateTeam':
      return { method: 'PATCH', url: `/teams/${edit.id}`, data: edit.body };
    case 'createSeason':
      return { method: 'POST', url: '/seasons', params: SETTLING, data: edit.body };
    case 'updateSeason':
      return { method: 'PATCH', url: `/seasons/${edit.id}`, data: edit.body };
    case 'deleteSeason':
      return { method: 'DELETE', url: `/seasons/${edit.id}`, data: { covers: edit.covers } };
    case 'importPlayers':
      return {
        method: 'POST',
        url: `/seasons/${edit.seasonId}/import`,
        params: SETTLING,
        data: edit.body,
      };
    case 'createPlayer':
      return { method: 'POST', url: '/players', params: SETTLING, data: edit.body };
    case 'updatePlayer':
      return { method: 'PATCH', url: `/players/${edit.id}`, params: SETTLING, data: edit.body };
    case 'deletePlayer':
      return { method: 'DELETE', url: `/players/${edit.id}`, data: { covers: edit.covers } };
    case 'mergePlayers':
      return { method: 'POST', url: `/players/${edit.id}/merge`, data: edit.body };
    case 'createLineConfig':
      return { method: 'POST', url: '/line-configs', data: edit.body };
    case 'updateLineConfig':
      return { method: 'PATCH', url: `/line-configs/${edit.id}`, data: edit.body };
    case 'deleteLineConfig':
      return { method: 'DELETE', url: `/line-configs/${edit.id}`, data: { covers: edit.covers } };
    case 'createGame':
      return { method: 'POST', url: '/games', data: edit.body };
    case 'updateGame':
      return { method: 'PATCH', url: `/games/${edit.id}`, data: edit.body };
    case 'deleteGame':
      return { method: 'DELETE', url: `/games/${edit.id}` };
  }
}
