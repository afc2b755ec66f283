import helmet from 'helmet';

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The wall plays cached media from blobs and runs its wake-word engine in WebAssembly.
      'img-src': ["'self'", 'blob:', 'data:'],
      'media-src': ["'self'", 'blob:'],
      'script-src': ["'self'", "'wasm-unsafe-eval'"],
      // A wall on a home network may use plain HTTP.
      'upgrade-insecure-requests': null,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});
