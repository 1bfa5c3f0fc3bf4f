// The slug sets the URL scheme that opens the dev client.
const { name, slug, scheme, version, extra } = require('../../app.json').expo;

module.exports = { name, slug, scheme, version, extra, platforms: ['ios', 'android'] };
