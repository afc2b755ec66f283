import { OAUTH_RETURN_URL } from '@alcove/shared/contract/calendarConnections';

export function renderConsentPage(providerName: string, email: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${providerName} stand-in</title>
<style>
  body { margin: 0; padding: 64px 24px; font: 16px/1.5 system-ui; background: #fff; color: #1f1f1f }
  h1 { font-size: 24px; line-height: 1.25 }
  form { display: flex; justify-content: end; gap: 12px; margin-top: 32px }
  button { min-height: 44px; padding: 0 24px; border: 1px solid #747775; border-radius: 22px;
    font: inherit; background: none; color: #0b57d0 }
  button[value=allow] { border: 0; background: #0b57d0; color: #fff }
</style>
<p>Local stand-in for ${providerName}</p>
<h1>Alcove wants to read your calendars</h1>
<p>You are signed in as <strong>${email}</strong>. Alcove won’t be able to change anything.</p>
<form method="post">
  <button name="decision" value="deny">Cancel</button>
  <button name="decision" value="allow">Allow</button>
</form>`;
}

/** Hands the authorization response to the browser phone that frames it, or else to the real app. */
export const RETURN_PAGE = `<!doctype html>
<script>
  if (parent === window) location.replace('${OAUTH_RETURN_URL}' + location.search);
  else parent.postMessage({ authorizationUrl: location.href }, '*');
</script>`;
