import { z } from 'zod';
import { sessionDetailSchema, sessionUpload, shiftInput } from '@hlm/shared';
import { UPLOAD_BYTES } from '../http/input';
import { listRecordings, uploadSession } from '../services/sessions';
import { removeShift, saveShift } from '../services/shifts';
import type { TeamRouter } from './teamRouter';

const shiftQuery = z.object({
  correction: z.literal('true', { error: 'correction must be true, or left out' }).optional(),
});

export function sessionRoutes(team: TeamRouter): void {
  team.read('/games/:id/sessions', {
    summary: 'List a game’s recordings with their shifts',
    needs: 'read',
    anchor: 'games',
    answer: z.array(sessionDetailSchema),
    run: (scope, { id }) => listRecordings(scope, id),
  });

  team.write('PUT', '/sessions/:id', {
    summary: 'Upload a recording, whole or as what changed',
    needs: 'edit',
    body: sessionUpload,
    bodyLimit: UPLOAD_BYTES,
    anchor: ({ body }) => ({ table: 'games', id: body.gameId }),
    run: (scope, { id, body }) => uploadSession(scope, id, body),
  });

  team.write('PUT', '/shifts/:id', {
    summary: 'Add or retime a shift',
    needs: 'edit',
    body: shiftInput,
    query: shiftQuery,
    anchor: ({ body }) => ({ table: 'sessions', id: body.sessionId }),
    run: (scope, { id, body, query }) => saveShift(scope, { id, ...body }, !!query.correction),
  });

  team.write('DELETE', '/shifts/:id', {
    summary: 'Delete a shift',
    needs: 'edit',
    anchor: 'shifts',
    query: shiftQuery,
    run: (scope, { id, query }) => removeShift(scope, id, !!query.correction),
  });
}
