import { streamLog } from '../db/logs';
import type { Context } from '../services/context';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { collectionReadRoutes } from './collectionReads';
import { gameRoutes } from './games';
import { healthRoute } from './health';
import { inviteRoutes, redeemRoutes } from './invites';
import { lineConfigRoutes } from './lineConfigs';
import { membershipRoutes } from './memberships';
import { playerRoutes } from './players';
import { seasonRoutes } from './seasons';
import { sessionRoutes } from './sessions';
import type { Api } from './shapes';
import { socketRoute } from './socket';
import { teamRouter } from './teamRouter';
import { ownTeamsRoutes, teamRoutes } from './teams';

export function registerRoutes(api: Api, context: Context): void {
  healthRoute(api, context);
  authRoutes(api, context);
  accountRoutes(api, context);
  ownTeamsRoutes(api, context);
  redeemRoutes(api, context);
  socketRoute(api, context);

  // These get no database handle but the one that comes with an admitted member.
  const team = teamRouter(api, context);
  collectionReadRoutes(team);
  teamRoutes(team);
  membershipRoutes(team);
  inviteRoutes(team);
  seasonRoutes(team);
  playerRoutes(team);
  lineConfigRoutes(team);
  gameRoutes(team);
  sessionRoutes(team, (sessions) => streamLog(context.storage.db, sessions));
}
