import { act, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';
import { quotedCheck } from '../../../server/features/reports/testing/sent-report';
import { AuthorityRecordScreen } from '../../app/authority-record';
import { SendScreen } from '../../app/send';
import { sharePdf } from '../../services/sharing/pdf';
import { press, startWorkshop, type } from '../../testing/screens';
import { AnswerWatcher } from './AnswerWatcher';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('../../services/sharing/pdf', () => ({
  PDF_ACTION: 'Share as PDF',
  sharePdf: jest.fn(async () => {}),
}));

const WatchedSend = (props) => (
  <>
    <SendScreen {...props} />
    <AnswerWatcher />
  </>
);

test('a technician sends, texts the link to a corrected number, and feels the answer arrive', async () => {
  const workshop = await startWorkshop();
  const [tech, controller] = [await workshop.signIn('tech'), await workshop.signIn('controller')];
  const job = await quotedCheck(tech, '1043');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await tech.show(WatchedSend, { jobId: job.id });
  await screen.findByText('Jo, 2 things need your decision');
  await press('Send now');
  await screen.findByText(/There is no e-mail address, so pass it on yourself/);

  await press('Change the contact');
  await type('E-mail address or phone number', '07700 900999');
  await press('Save');
  await screen.findByText('07700 900999');
  await waitFor(() => expect(screen.queryByText("Customer's contact")).not.toBeOnTheScreen());
  await press('Text');
  await screen.findByText('Put in a text message.');
  const [address, message] = openUrl.mock.lastCall[0].split('body=');
  expect(address).toBe(`sms:07700900999${Platform.OS === 'ios' ? '&' : '?'}`);
  expect(decodeURIComponent(message)).toContain((await job.report()).link);

  const body = { name: 'Jo Example', method: 'phone', decisions: job.approvePads };
  await act(() => controller.call('recordDecision', { params: job.params, body }));
  void tech.session.refresh();
  await screen.findByText('LK68 XYZ: Jo approved £189.00, adding 48 min: Front brake pads, fitted');
  await screen.findByText('Confirmed by Jo Example');
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await controller.show(AuthorityRecordScreen, { jobId: job.id });
  await press('Share as PDF');
  expect(sharePdf).toHaveBeenCalledWith(
    'Authority record, LK68 XYZ, job 1043',
    expect.stringContaining('Jo Example'),
  );
});

test('a long e-mail address wraps at its punctuation', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  const job = await quotedCheck(tech, '1043');
  await tech.call('correctContact', {
    params: job.params,
    body: { contact: 'jo.montgomery@longcompany.example' },
  });
  await tech.show(SendScreen, { jobId: job.id });
  expect(await screen.findByText('jo\u200b.montgomery\u200b@longcompany\u200b.example')).toBeTruthy();
});

test('a Send that got no answer says that it may have arrived', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  const job = await quotedCheck(tech, '1043');
  await tech.show(SendScreen, { jobId: job.id });
  await screen.findByText('Jo, 2 things need your decision');
  tech.session.device.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await press('Send now');
  expect(await screen.findByText(/It may have reached the customer already/)).toBeTruthy();
});
