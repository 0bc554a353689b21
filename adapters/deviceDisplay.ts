import { PixelRatio } from 'react-native';

import type { Services } from '@lib/services';

export const deviceDisplay: Services['display'] = { getFontScale: () => PixelRatio.getFontScale() };
