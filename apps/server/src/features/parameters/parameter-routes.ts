import { parameterEndpoints } from '@dishwasher/domain/parameters/parameter-endpoints';
import { createSinglePage } from '../../database/pagination';
import { defineRoute, type Route } from '../../http/route';
import { listParameterHistory } from './parameter-history';

export const parameterRoutes: Route[] = [
  defineRoute(parameterEndpoints.listParameters, (_dependencies, { machine }) =>
    createSinglePage(machine.parameters),
  ),
  defineRoute(parameterEndpoints.listParameterHistory, ({ database }, { machine, query }) =>
    listParameterHistory(database, machine, query),
  ),
];
