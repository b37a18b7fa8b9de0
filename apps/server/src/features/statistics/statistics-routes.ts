import { statisticsEndpoints } from '@dishwasher/domain/statistics/statistics-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { getStatistics } from './get-statistics';

export const statisticsRoutes: Route[] = [
  defineRoute(statisticsEndpoints.getStatistics, (dependencies, { machine, query }) =>
    getStatistics(dependencies, machine, query.days),
  ),
];
