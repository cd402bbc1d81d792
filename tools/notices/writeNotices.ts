import { collectReleaseNotices } from './collectReleaseNotices';
import { NOTICES_PATH, writeNoticesFile } from './noticesFile';
import { readPlatformExports } from '../nativeExport';

const notices = collectReleaseNotices(readPlatformExports());
writeNoticesFile(NOTICES_PATH, notices);
console.log(`${NOTICES_PATH}: ${notices.length} packages`);
