// Metro needs no config, but jest-expo's iOS and Android presets do.
module.exports = { presets: ['babel-preset-expo'] };
