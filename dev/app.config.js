const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, extra } = getConfig(path.dirname(__dirname)).exp;

module.exports = { name, slug, scheme, extra, platforms: ['ios', 'android', 'web'] };
