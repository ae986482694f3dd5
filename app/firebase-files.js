const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase's service files, if both are there. Its config plugins fail without either. */
exports.firebaseFiles = Object.values(files).every((file) => existsSync(join(__dirname, file))) ? files : undefined;
