// Kysely's ES module build contains a dynamic import(), which Hermes cannot compile.
module.exports = require('kysely');
