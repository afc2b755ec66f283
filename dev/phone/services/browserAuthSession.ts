/** Covers the phone with the provider's page, as a phone's in-app browser does. */
export function openBrowserAuthSession(url: string): Promise<string> {
  const frame = document.createElement('iframe');
  frame.title = 'Sign-in page';
  frame.src = url;
  frame.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
  document.body.append(frame);

  return new Promise((resolve) => {
    function handleMessage({ source, data }: MessageEvent<{ authorizationUrl: string }>) {
      if (source !== frame.contentWindow) return;
      removeEventListener('message', handleMessage);
      frame.remove();
      resolve(data.authorizationUrl);
    }
    addEventListener('message', handleMessage);
  });
}
