import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { press, startWorkshop, type } from '../testing/screens';
import { AdminDealershipScreen } from './admin-dealership';
import { AdminErasureScreen } from './admin-erasure';
import { AdminStaffScreen } from './admin-staff';
import { SettingsScreen } from './settings';

const signIn = async (name) => (await startWorkshop()).signIn(name);

test('a denied camera leads to the phone’s settings, and deleting the account clears the phone', async () => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status: 'denied', granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const tech = await signIn('tech');
  await tech.show(SettingsScreen);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account is deleted');
  expect(tech.accounts.state.getState()).toEqual({});
  const { store } = tech.accounts.device;
  const kept = await Promise.all(
    ['preferences', 'actions', 'snapshots'].map((table) => store.query(`select * from ${table}`)),
  );
  expect(JSON.stringify(kept)).not.toMatch(/Whitlock|tech@demo|Token/);
});

test('a controller adds a person, after the server refuses a used address', async () => {
  const controller = await signIn('controller');
  await controller.show(AdminStaffScreen);
  await press('Add a person');
  await type('Name', 'Sam Reed');
  await type('E-mail', 'tech@demo.example');
  await type('First password', 'torque wrench');
  await press('Parts advisor', 'radio');
  await press('Add');
  await screen.findByText('That e-mail address already has an account');
  await type('E-mail', 'sam@dealer.example');
  await press('Add');
  await screen.findByText('sam@dealer.example');
  expect(await controller.call('listStaff')).toContainEqual(
    expect.objectContaining({ displayName: 'Sam Reed', role: 'parts' }),
  );
});

test('a controller changes the VAT rate and turns review on', async () => {
  const controller = await signIn('controller');
  await controller.show(AdminDealershipScreen);
  await type('VAT rate', '17,5');
  await press(/Require review/, 'switch');
  await press('Save');
  await screen.findByText('Dealership saved');
  expect((await controller.call('getProfile')).dealership).toMatchObject({
    vatPercent: 17.5,
    requireReview: true,
  });
});

test('a controller finds a customer by job number and erases them', async () => {
  const controller = await signIn('controller');
  const { customerFirstName } = await controller.job('1042');
  await controller.show(AdminErasureScreen);
  await type('Customer', '1042');
  await press('Find');
  await press(`Erase ${customerFirstName}`);
  await press('Erase for good');
  await screen.findByText('Already erased');
  expect(await controller.job('1042')).toMatchObject({ customerFirstName: '', customerContact: '' });
});
