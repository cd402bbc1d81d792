import type { LicenseNotice } from './licenses';
import packageNotices from './packageNotices.json';

/** The fonts and icons lead the list under these names. */
const DISPLAY_NAMES: Record<string, string> = {
  '@expo-google-fonts/roboto': 'Roboto font',
  dseg: 'DSEG font',
  'lucide-react-native': 'Lucide icons',
};

/** The `@expo/vector-icons` package ships this font without its notice. */
const FEATHER_NOTICE: LicenseNotice = {
  name: 'Feather icons',
  licenseIds: ['MIT'],
  copyrights: ['Copyright (c) 2013-present Cole Bemis'],
};

/** `npm run notices` generates packageNotices.json. */
export const LICENSE_NOTICES: LicenseNotice[] = [
  ...packageNotices.flatMap((notice) => {
    const name = DISPLAY_NAMES[notice.name];
    return name ? { ...notice, name } : [];
  }),
  FEATHER_NOTICE,
  ...packageNotices.filter(({ name }) => !DISPLAY_NAMES[name]),
];
