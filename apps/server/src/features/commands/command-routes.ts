import { commandEndpoints } from '@dishwasher/domain/commands/command-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { getAccessibleCommand } from './command-queries';
import { createCommand } from './create-command';

export const commandRoutes: Route[] = [
  defineRoute(commandEndpoints.createCommand, (dependencies, { user, body, headers }) =>
    createCommand(dependencies, user, body, headers['idempotency-key']),
  ),
  defineRoute(commandEndpoints.getCommand, ({ database }, { user, params }) =>
    getAccessibleCommand(database, user.id, { id: params.commandId }),
  ),
  defineRoute(commandEndpoints.findCommand, ({ database }, { user, query }) =>
    getAccessibleCommand(database, user.id, { userId: user.id, idempotencyKey: query.idempotencyKey }),
  ),
];
