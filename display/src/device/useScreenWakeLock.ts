import { useEffect } from 'react';

/** Stops the operating system from turning the screen off. Browsers allow it only over HTTPS. */
export function useScreenWakeLock(): void {
  useEffect(() => {
    if (!isSecureContext) return;
    const requestLock = () => navigator.wakeLock.request().catch(() => null);
    let lock = requestLock();
    // The browser releases the lock whenever the page is hidden.
    function renewLock() {
      if (!document.hidden) lock = requestLock();
    }
    document.addEventListener('visibilitychange', renewLock);
    return () => {
      document.removeEventListener('visibilitychange', renewLock);
      void lock.then((sentinel) => sentinel?.release());
    };
  }, []);
}
