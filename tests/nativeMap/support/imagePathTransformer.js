// An imported image becomes its path, so that the sprite sheet can be built from the files that the app bundles.
module.exports = { process: (_, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }) };
