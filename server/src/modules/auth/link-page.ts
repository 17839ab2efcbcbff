import { renderButton, renderLayout, renderNote } from './html-layout.js';

/** The page has no script or redirect and consumes nothing, because mail scanners open links. */
export function renderLinkPage(linkToken: string): string {
  return renderLayout(
    'Finish signing in',
    `<p>Tap the button on the phone that has Wellnear installed.</p>
    ${renderButton('Open Wellnear', `wellnear://sign-in?token=${linkToken}`)}
    ${renderNote('On a computer? Type the 6-digit code from the e-mail into the app instead.')}`,
  );
}
