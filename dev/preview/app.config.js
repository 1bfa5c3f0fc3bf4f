const { name, slug, scheme, version, extra } = require('../../app.json').expo;

module.exports = { name, slug, scheme, version, extra, platforms: ['web'], web: { output: 'single' } };
