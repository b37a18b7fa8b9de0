import { alarmEndpoints } from '@dishwasher/domain/alarms/alarm-endpoints';
import { defineRoute, type Route } from '../../http/route';
import { acknowledgeAlarm } from './acknowledge-alarm';
import { listAlarms } from './alarm-queries';

export const alarmRoutes: Route[] = [
  defineRoute(alarmEndpoints.listAlarms, ({ database }, { user, machine, query }) =>
    listAlarms(database, machine, user.role, query),
  ),
  defineRoute(alarmEndpoints.acknowledgeAlarm, (dependencies, { user, machine, params }) =>
    acknowledgeAlarm(dependencies, user, machine.id, params.alarmId),
  ),
];
