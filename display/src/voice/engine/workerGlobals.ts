// SoundSwallower imports blob-polyfill, which reads this on loading to detect Internet Explorer.
// A worker has no document, so this module must be imported first.
Object.assign(globalThis, { document: { documentElement: { style: {} } } });
