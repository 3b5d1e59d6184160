import { html } from '@remix-run/html-template';
import { palettes } from '@workshop/core/look/palette';
import { dayInWords } from '@workshop/core/report/words';
import { spacePlate } from '@workshop/core/vehicles/plate';
import type { Mail } from '../../platform/mail';
import type { Link } from './read-link';

interface Wording {
  /** The registration is added to it. */
  subject: string;
  opening: string;
  paragraphs: string[];
}

/** An e-mail that leads to the customer's page. */
export function letter(
  { job, own, dealership }: Link,
  url: string,
  { subject, opening, paragraphs }: Wording,
): Omit<Mail, 'to'> {
  const plate = spacePlate(job.registration);
  const until = `The link works until ${dayInWords(own.expiresAt, dealership.timeZone)}.`;
  const signature = [dealership.name, dealership.phone].filter(Boolean).join(', ');
  const { action, onFill, text } = palettes.light;
  const button = `display:inline-block;padding:14px 20px;border-radius:8px;font-weight:600;text-decoration:none;background:${action};color:${onFill}`;
  return {
    senderName: dealership.name,
    subject: `${subject}${plate && ` for ${plate}`}`,
    text: [opening, ...paragraphs, url, until, signature].join('\n\n'),
    html: String(
      html`<div style="max-width:32em;font:16px/1.5 system-ui,sans-serif;color:${text}">
        <h2>${opening}</h2>
        ${paragraphs.map((paragraph) => html`<p style="white-space:pre-line">${paragraph}</p>`)}
        <p><a href="${url}" style="${button}">See your health check</a></p>
        <p>${until}</p>
        <p>${signature}</p>
      </div>`,
    ),
  };
}
