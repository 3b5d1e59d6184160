import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AdminMenuScreen } from '../../app/admin-menu';
import { AdminVhcTemplateScreen } from '../../app/admin-vhc-template';
import { JobDetailScreen } from '../../app/job-detail';
import { ReviewScreen } from '../../app/review';
import { press, startWorkshop, type } from '../../testing/screens';

const card = (label) => within(screen.getByLabelText(label));
const pressIn = (label, control) => act(async () => fireEvent.press(card(label).getByLabelText(control)));

// On a phone, unlike in a browser, tapping a button does not end the typing in a field.
test('a reading that is still being typed is saved by a status tap, and by leaving the tab', async () => {
  const tech = await (await startWorkshop({ seed: 'full' })).signIn('tech');
  const { id } = await tech.job('1042');
  const saved = async (name) =>
    (await tech.call('getVhc', { params: { id } })).items.find(({ label }) => label === name);
  await tech.show(JobDetailScreen, { jobId: id, tab: 'vhc' });
  // Nothing is laid out here, and the list draws only its first rows until it knows its size.
  const list = await screen.findByTestId('vhc-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } });
  fireEvent(list, 'contentSizeChange', 390, 5000);

  await type('Front brake pads, mm', '3,5');
  expect(card('Front brake pads').getByText(/^Was 4\.5 mm on /)).toBeTruthy();
  await pressIn('Front brake pads', 'Urgent');
  await screen.findByText('3.5 mm suggests Recommended');
  await pressIn('Front brake pads', 'Add work');
  await act(async () => fireEvent.press(await screen.findByText('Front brake pads, fitted')));
  await screen.findByLabelText('Urgent: 1, £189.00');

  await type('Rear brake pads, mm', '2');
  await act(async () => fireEvent.press(screen.getByLabelText('History')));
  await waitFor(async () =>
    expect(await saved('Rear brake pads')).toMatchObject({ value: 2, status: 'urgent' }),
  );
  expect(await saved('Front brake pads')).toMatchObject({
    value: 3.5,
    status: 'urgent',
    quoteLines: [{ priceTotal: '189.00' }],
  });
});

test('a controller sees the review queue, the menu and the template', async () => {
  const controller = await (await startWorkshop({ seed: 'full' })).signIn('controller');
  const navigations = await controller.show(ReviewScreen);
  await press(/Heated mirror glass/);
  expect(navigations).toMatchObject([{ name: 'Quote' }]);
  await controller.show(AdminMenuScreen);
  expect(await screen.findByText('Air conditioning service')).toBeTruthy();
  await controller.show(AdminVhcTemplateScreen);
  expect(await screen.findAllByText('Limits 1.6 and 3 mm')).toHaveLength(4);
});
