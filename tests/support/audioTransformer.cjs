const path = require('node:path');

// Turns an audio import into its file name, so that a test can assert which track plays.
module.exports = {
  process: (source, filePath) => ({
    code: `module.exports = ${JSON.stringify(path.basename(filePath))};`,
  }),
};
