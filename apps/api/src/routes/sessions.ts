import { z } from 'zod';
import {
  gameLogSchema,
  logUpload,
  plainUpload,
  sessionDetailSchema,
  shiftInput,
} from '@hlm/shared';
import { UPLOAD_BYTES } from '../http/input';
import { uploadShifts } from '../services/games/plainUploads';
import { answerLog, listSessions, uploadEntries, type StreamLog } from '../services/games/sessions';
import { removeShift, saveShift } from '../services/games/shifts';
import type { TeamRouter } from './teamRouter';

const shiftQuery = z.object({
  correction: z.literal('true', { error: 'correction must be true, or left out' }).optional(),
});

export function sessionRoutes(team: TeamRouter, streamLog: StreamLog): void {
  team.read('/games/:id/sessions', {
    summary: 'List a game’s recordings with their shifts',
    needs: 'read',
    anchor: 'games',
    answer: z.array(sessionDetailSchema),
    run: (scope, { id }) => listSessions(scope, id),
  });

  team.read('/games/:id/log', {
    summary: 'Read all the entries of a game’s log',
    needs: 'read',
    anchor: 'gameLogs',
    answer: gameLogSchema,
    run(scope, { id }, reply) {
      reply.type('application/json; charset=utf-8');
      return answerLog(scope, id, streamLog);
    },
  });

  team.write('PUT', '/sessions/:id', {
    summary: 'Upload a recording, as entries of its log or as plain shifts',
    needs: 'edit',
    body: z.union([plainUpload, logUpload]),
    bodyLimit: UPLOAD_BYTES,
    isDrafted: true,
    anchor: ({ body }) => ({ table: 'entries' in body ? 'gameLogs' : 'games', id: body.gameId }),
    run: (scope, { id, body }) =>
      'entries' in body ? uploadEntries(scope, id, body) : uploadShifts(scope, id, body),
  });

  team.write('PUT', '/shifts/:id', {
    summary: 'Add or retime a shift',
    needs: 'edit',
    body: shiftInput,
    isDrafted: true,
    query: shiftQuery,
    anchor: ({ body }) => ({ table: 'sessions', id: body.sessionId }),
    run: (scope, { id, body, query }) => saveShift(scope, { id, ...body }, !!query.correction),
  });

  team.write('DELETE', '/shifts/:id', {
    summary: 'Delete a shift',
    needs: 'edit',
    anchor: 'shifts',
    isDrafted: true,
    query: shiftQuery,
    run: (scope, { id, query }) => removeShift(scope, id, !!query.correction),
  });
}
