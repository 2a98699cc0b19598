import type { FastifyReply, FastifyRequest, FastifySchema, HTTPMethods } from 'fastify';
import type { z } from 'zod';
import { changeSetSchema, type Permission } from '@hlm/shared';
import { longAnswer, type InPages } from '../http/longAnswers';
import type { Context } from '../services/context';
import { eraseDeleted } from '../services/erasing';
import {
  enterToWrite,
  readTeam,
  type Access,
  type Anchor,
  type TeamScope,
} from '../services/teams/teamAccess';
import { draft, writeToTeam, type Outcome } from '../services/teams/teamWrites';
import { shareTurn } from '../turns';
import { idInPath, writeHeaders, writerOf, type Api } from './shapes';

interface Input<Body, Query> {
  /** The `:id` of the path. */
  id: string;
  body: Body;
  query: Query;
}

interface TeamRoute<Body, Query, Result> {
  summary: string;
  needs: Permission;
  /** The table of the path's `:id`, or how to find the parent that the request names. */
  anchor: Anchor['table'] | ((input: Input<Body, Query>) => Anchor);
  body?: z.ZodType<Body>;
  query?: z.ZodType<Query>;
  status?: 201;
  bodyLimit?: number;
  run(scope: TeamScope, input: Input<Body, Query>, reply: FastifyReply): Result | Promise<Result>;
}

type Answering<Body, Query, Result> = TeamRoute<Body, Query, Result> & {
  answer: z.ZodType<NoInfer<NonNullable<Result>>>;
};

type Writing<Body, Query> = TeamRoute<Body, Query, Outcome> & {
  /** `run` may take long and writes nothing itself, so it runs before the lock is taken. */
  isDrafted?: true;
};

type Enter<Result> = (
  access: Access,
  run: (scope: TeamScope) => Result | Promise<Result>,
  request: FastifyRequest,
) => Promise<unknown>;

export type TeamRouter = ReturnType<typeof teamRouter>;

/** Routes into a team. Each must say what it needs, and runs only once its caller is admitted. */
export function teamRouter(api: Api, context: Context) {
  function add<Body, Query, Result>(
    method: HTTPMethods,
    url: string,
    route: TeamRoute<Body, Query, Result>,
    { answer, ...extra }: FastifySchema & { answer: z.ZodType },
    enter: Enter<Result>,
  ) {
    const { summary, needs, anchor, body, query, status = 200, bodyLimit } = route;
    const schema: FastifySchema = {
      ...extra,
      ...(url.includes(':id') && { params: idInPath }),
      ...(body && { body }),
      ...(query && { querystring: query }),
      summary,
      response: { [status]: answer },
    };
    function handler(request: FastifyRequest, reply: FastifyReply) {
      const { id } = request.params as { id: string };
      const input = { id, body: request.body as Body, query: request.query as Query };
      const named = typeof anchor === 'string' ? { table: anchor, id } : anchor(input);
      const access = { caller: request.caller, needs, anchor: named };
      reply.code(status);
      return enter(access, (scope) => route.run(scope, input, reply), request);
    }
    api.route({ method, url, schema, bodyLimit, handler });
  }

  return {
    read<Query, Result>(url: string, route: Answering<unknown, Query, Result>) {
      add('GET', url, route, { answer: route.answer }, (access, run) =>
        readTeam(context, access, run),
      );
    },

    /** For answers that grow with the whole team. `null` is an answer with no body. */
    readInPages<Query, Answer>(
      url: string,
      route: TeamRoute<unknown, Query, NoInfer<InPages<Answer>> | null> & {
        answer: z.ZodType<Answer>;
      },
    ) {
      async function run(scope: TeamScope, input: Input<unknown, Query>, reply: FastifyReply) {
        const answer = await route.run(scope, input, reply);
        return answer && longAnswer(answer, reply);
      }
      add('GET', url, { ...route, run }, { answer: route.answer }, (access, read) =>
        readTeam(context, access, read),
      );
    },

    /** Makes the team's next revision, and answers its change set. */
    write<Body, Query>(method: HTTPMethods, url: string, route: Writing<Body, Query>) {
      const schema = { headers: writeHeaders, answer: changeSetSchema };
      add(method, url, route, schema, async (access, run, request) => {
        const change = route.isDrafted ? await draft(context, access, run) : run;
        const changeSet = await writeToTeam(context, { ...access, ...writerOf(request) }, change);
        await shareTurn();
        if (changeSet.removed?.seasons?.length) await eraseDeleted(context);
        return changeSet;
      });
    },

    /** Writes what devices don't hold, so there is no revision and no push. */
    writeQuietly<Body, Result>(
      method: HTTPMethods,
      url: string,
      route: Answering<Body, unknown, Result>,
    ) {
      add(method, url, route, { answer: route.answer }, (access, run) =>
        context.storage.transact(async ({ db }) =>
          run(await enterToWrite(db, access, context.now())),
        ),
      );
    },
  };
}

export const withClashQuery = (scope: TeamScope, query: { settleClashes?: 'true' }): TeamScope => ({
  ...scope,
  stamp: { ...scope.stamp, settlesClashes: !!query.settleClashes },
});

export const byTeamId = ({ teamId }: { teamId: string }): Anchor => ({
  table: 'teams',
  id: teamId,
});

export const bySeasonId = ({ seasonId }: { seasonId: string }): Anchor => ({
  table: 'seasons',
  id: seasonId,
});
