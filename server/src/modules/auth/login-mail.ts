import type { Mail } from '../../mailer.js';
import { renderButton, renderLayout, renderNote } from './html-layout.js';

interface LoginMailInput {
  email: string;
  code: string;
  linkUrl: string;
  lifetimeMinutes: number;
}

export function createLoginMail({ email, code, linkUrl, lifetimeMinutes }: LoginMailInput): Mail {
  const note = `The code and the link work once, for ${lifetimeMinutes} minutes. Never share them with anyone. If you didn’t ask to sign in, you can ignore this e-mail.`;
  return {
    to: email,
    subject: `${code} is your Wellnear code`,
    text: [
      `Enter this code in the Wellnear app: ${code}`,
      `Or open this link on your phone:\n${linkUrl}`,
      note,
    ].join('\n\n'),
    html: renderLayout(
      'Your sign-in code',
      `<p>Enter this code in the Wellnear app:</p>
      <p style="margin:0;padding:16px;border-radius:12px;background:#E0F2FE;color:#0369A1;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p>Reading this on your phone? Sign in with a tap instead.</p>
      ${renderButton('Sign in to Wellnear', linkUrl)}
      ${renderNote(note)}`,
    ),
  };
}
