import type { Language } from '@prumo/core/contracts/language';
import escape from 'escape-html';
import { clearRefusal, noteRefusal } from '../../data/refused-addresses';
import type { Context } from '../../services/context';
import type { Mail } from '../../services/external/mailer';

export interface Recipient {
  name: string;
  email: string;
  language: Language;
  /** False saves looking for a refusal to clear. */
  wasRefused?: boolean;
}

/** A mail's content as plain text. All of it is escaped on the way into HTML. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  facts?: [label: string, value: string][];
  link?: { label: string; path: string };
  attachments?: Mail['attachments'];
}

function htmlOf(
  { subject, paragraphs, facts = [], link }: Letter,
  url: string,
  language: Language,
) {
  const rows = facts.map(
    ([label, value]) =>
      `<tr><td style="padding:6px 16px 6px 0;color:#41484f;vertical-align:top">${escape(label)}</td>` +
      `<td style="padding:6px 0;font-weight:700;word-break:break-word">${escape(value)}</td></tr>`,
  );
  const button =
    link &&
    `<p style="margin:24px 0 0"><a href="${escape(url)}" style="display:inline-block;padding:12px 24px;` +
      `border-radius:24px;background:#006ca5;color:#fff;font-weight:700;text-decoration:none">${escape(link.label)}</a></p>`;
  return `<!doctype html><html lang="${language}"><body style="margin:0;padding:16px;background:#eef4fa">
<div style="max-width:560px;margin:auto;font:15px/1.5 Nunito,Arial,sans-serif;color:#181c20">
<div style="padding:16px 24px;border-radius:12px 12px 0 0;background:#006ca5;color:#fff;font-size:22px;font-weight:700">Prumo</div>
<div style="padding:24px;border-radius:0 0 12px 12px;background:#fff">
<h1 style="margin:0 0 16px;font-size:20px">${escape(subject)}</h1>
${paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`).join('')}
<table role="presentation">${rows.join('')}</table>${button ?? ''}</div></div></body></html>`;
}

/**
 * Call it from a job, outside any transaction, so that a dead SMTP server delays only the mail. A
 * mail that is refused for good is not tried again; admins see its address instead.
 */
export async function sendLetter(context: Context, to: Recipient, letter: Letter) {
  const { db, clock, mailer, settings } = context;
  const { subject, paragraphs, facts = [], link, attachments } = letter;
  const url = settings.PUBLIC_URL + (link?.path ?? '');
  const factLines = facts.map(([label, value]) => `${label}: ${value}`).join('\n');
  const outcome = await mailer.send({
    to: { name: to.name, address: to.email },
    subject,
    text: [...paragraphs, factLines, link && `${link.label}: ${url}`].filter(Boolean).join('\n\n'),
    html: htmlOf(letter, url, to.language),
    attachments,
  });
  if (outcome === 'refused') await noteRefusal(db, to.email, new Date(clock.now()));
  else if (to.wasRefused !== false) await clearRefusal(db, to.email);
}
