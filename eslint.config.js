module.exports = require('@earnstile/config/eslint');
