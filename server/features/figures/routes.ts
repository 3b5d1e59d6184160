import type { FastifyInstance } from 'fastify';
import { implement } from '../../platform/http/implement';
import { countFigures } from './count';
import { figuresCsv, timesheetsCsv } from './csv';
import { printedFigures } from './print';
import { scopeOf, type Scope } from './scope';
import { listTimesheets, readTimesheetDay } from './timesheets';

const fileName = (subject: string, { from, to }: Scope) => `${subject}-${from}-to-${to}.csv`;

export function figuresRoutes(app: FastifyInstance) {
  implement(app, 'getFigures', async (work, { query }) => countFigures(work, await scopeOf(work, query)));

  implement(app, 'exportFigures', async (work, { query }) => {
    const scope = await scopeOf(work, query);
    const csv = figuresCsv(await countFigures(work, scope), work.dealership.currency, scope.activities);
    return { fileName: fileName('figures', scope), csv };
  });

  implement(app, 'printFigures', async (work, { query }) => {
    const scope = await scopeOf(work, query);
    return printedFigures(work, scope, await countFigures(work, scope), await listTimesheets(work, scope));
  });

  implement(app, 'listTimesheets', async (work, { query }) =>
    listTimesheets(work, await scopeOf(work, query)),
  );

  implement(app, 'getTimesheetDay', async (work, { query: { techId, date } }) =>
    readTimesheetDay(work, await scopeOf(work, { techId, from: date, to: date })),
  );

  implement(app, 'exportTimesheets', async (work, { query }) => {
    const scope = await scopeOf(work, query);
    const csv = timesheetsCsv(await listTimesheets(work, scope), work.dealership.timeZone, scope.activities);
    return { fileName: fileName('timesheets', scope), csv };
  });
}
