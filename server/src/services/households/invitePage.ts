import { ARCH_PATH, BRAND_COLORS } from '@alcove/shared/brand';
import type { InvitePreview } from '@alcove/shared/contract/invites';
import escapeHtml from 'escape-html';

const { page, text, secondary, accent, onAccent } = BRAND_COLORS;

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<style>
  body { display: grid; place-items: center; min-height: 100svh; margin: 0;
    background: ${page}; color: ${text}; font: 17px/1.4 system-ui, sans-serif; }
  main { max-width: 22rem; padding: 24px; text-align: center; overflow-wrap: anywhere; }
  h1 { font-size: 28px; line-height: 1.2; }
  p { color: ${secondary}; }
  a { display: block; margin: 32px 0 24px; padding: 14px; border-radius: 12px;
    background: ${accent}; color: ${onAccent}; font-weight: 600; text-decoration: none; }
</style>
<main>
  <svg aria-hidden="true" width="72" viewBox="0 0 100 100"><path d="${ARCH_PATH}" fill="${accent}"/></svg>
  <h1>${escapeHtml(title)}</h1>
  ${contentHtml}
</main>
</html>`;
}

export function renderInvitePage({ householdName, ownerName }: InvitePreview, token: string) {
  return renderPage(
    `Join ${householdName} on Alcove`,
    `<p>${escapeHtml(ownerName)} invited you to share the family’s calendar, lists and photos.</p>
  <a href="alcove://join/${encodeURIComponent(token)}">Open in Alcove</a>
  <p><small>Nothing happened? Install Alcove on your phone, sign in, choose “Join with an invite” and paste this page’s address.</small></p>`,
  );
}

export function renderUnknownInvitePage(): string {
  return renderPage(
    'This invite no longer works',
    '<p>It has expired or was turned off. Ask the person who sent it for a new link.</p>',
  );
}
