// Preloaded into a server. While the flag file exists, writing to a file fails as on a full disk.
const fs = require('node:fs');

const { writeSync } = fs;
fs.writeSync = (descriptor, ...rest) => {
  if (
    fs.existsSync(process.env.FULL_DISK_FLAG) &&
    fs.fstatSync(descriptor).isFile()
  ) {
    throw Object.assign(new Error('No space left on device'), {
      code: 'ENOSPC',
    });
  }
  return writeSync(descriptor, ...rest);
};
