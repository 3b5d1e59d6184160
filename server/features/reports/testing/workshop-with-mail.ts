import { HOUR } from '@workshop/core/time/calendar';
import { onTestFinished } from 'vitest';
import { startMailServer } from '../../../testing/mail-server';
import { startTestServer } from '../../../testing/test-server';
import { linkEmail } from '../email';
import { quotedCheck } from './sent-report';

/** A quoted check that is ready to send, on a server whose mail goes to `inbox`. */
export async function workshopWithMail(refusals: number[] = [], time?: number) {
  const mail = await startMailServer({ refusals });
  const { inbox } = mail;
  const server = await startTestServer({ time, env: { ...mail.settings, LOG_LEVEL: 'silent' } });
  onTestFinished(async () => {
    await server.close();
    await mail.close();
  });
  const tech = await server.signIn('tech');
  const job = await quotedCheck(tech);
  const email = async () => (await job.report()).email;
  const later = () => {
    server.clock.advance(HOUR);
    server.services.taskAdded.emit(linkEmail.kind);
    return email();
  };
  return { server, mail, tech, job, inbox, email, later };
}
