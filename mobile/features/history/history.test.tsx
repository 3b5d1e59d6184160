import { screen, waitFor } from '@testing-library/react-native';
import { AdminImportsScreen } from '../../app/admin-imports';
import { AdminPlannerScreen } from '../../app/admin-planner';
import { press, startWorkshop, type } from '../../testing/screens';
import { HistoryTab } from './HistoryTab';

jest.mock('../../services/files/pick-table', () => ({
  pickTable: async () => ({
    name: 'history.csv',
    bytes: jest
      .requireActual('node:buffer')
      .Buffer.from('Reg,Date,Work Done,Mileage\nAB12CDE,2/3/26,Clutch,80000\nAB12CDE,soon,MOT,'),
  }),
}));

test('imported history reaches the History tab, where a falling mileage is questioned', async () => {
  const workshop = await startWorkshop();
  const controller = await workshop.signIn('controller');
  await controller.show(AdminImportsScreen);
  await press('Choose history file');
  await screen.findByText('Row 3 · Date');
  await press('Import 1 visit');
  await screen.findByText('Imported');

  const tech = await workshop.signIn('tech');
  const job = await tech.job('1042');
  await tech.show(() => <HistoryTab job={job} />);
  await screen.findByText('Clutch');
  await press('Record mileage');
  await type('Odometer reading', '8430');
  await press('Save');
  await screen.findByText('The last reading was 84,210 miles. Is 8,430 miles right?');
  await press('Yes, save it');
  await waitFor(async () => expect((await tech.job('1042')).mileage).toBe(8430));
});

test('a new planner key is shown once', async () => {
  const controller = await (await startWorkshop()).signIn('controller');
  await controller.show(AdminPlannerScreen);
  await press('Make a key');
  await type('Name', 'DMS');
  await press('Make key');
  await screen.findByText(/^planner_/);
  await press('Close');
  await screen.findByText(/Never used/);
  expect(screen.queryByText(/^planner_/)).not.toBeOnTheScreen();
});
