// jest-expo's per-platform presets, unlike Metro, have no default Babel configuration.
module.exports = { presets: ['babel-preset-expo'] };
