import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Faultlight',
  slug: 'faultlight-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/favicon.png' },
};

export default config;
