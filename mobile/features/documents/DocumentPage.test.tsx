import { fireEvent, screen } from '@testing-library/react-native';
import { press, startWorkshop } from '../../testing/screens';
import { DocumentPage } from './DocumentPage';

const media = { url: '/media/1/file', mime: 'application/pdf', fileName: 'Bulletin.pdf' };

test('a document whose page the system has stopped can be opened again', async () => {
  const tech = await (await startWorkshop()).signIn('tech');
  await tech.show(() => <DocumentPage media={media} />);
  for (const stopped of ['renderProcessGone', 'contentProcessDidTerminate']) {
    fireEvent(screen.getByLabelText('Bulletin.pdf'), stopped);
    expect(screen.queryByLabelText('Bulletin.pdf')).not.toBeOnTheScreen();
    await press('Try again');
    expect(screen.getByLabelText('Bulletin.pdf')).toBeOnTheScreen();
  }
});
