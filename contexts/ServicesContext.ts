import { getRuntime, type Runtime } from '@lib/runtime';
import type { Services } from '@lib/services';

import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export function useRuntime(): Runtime {
  return getRuntime(useServices());
}
