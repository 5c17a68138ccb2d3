const { createConfig } = require('../app.config');

module.exports = { ...createConfig('../assets'), platforms: ['ios', 'android', 'web'] };
