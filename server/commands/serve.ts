import { Command } from 'commander';
import { takeNightlyBackups } from '../features/backup/nightly';
import { readSettings, transportProblem } from '../platform/settings';
import { runServer } from './run-server';
import { openSite } from './site';

export const serveCommand = new Command('serve')
  .description('run the server for real dealerships')
  .action(async () => {
    const settings = readSettings(process.env);
    const problem = transportProblem(settings);
    if (problem) throw new Error(problem);
    const services = await openSite(settings);
    if (!(await services.db.selectFrom('dealerships').select('id').executeTakeFirst())) {
      services.log.warn('There is no dealership yet, so nobody can sign in. Run `workshop-technician init`.');
    }
    const address = await runServer(services, [takeNightlyBackups]);
    services.log.info(`Workshop Technician is running at ${address}/app/`);
  });
