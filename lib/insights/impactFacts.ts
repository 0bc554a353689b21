import { formatCount } from '@lib/format/numbers';
import { clampNumber } from '@lib/math';
import type { ImpactLevel, Quake } from '@lib/quake/quake';

import type { Fact } from './quakeFacts';

/** Modified Mercalli intensities I to X, with the ShakeMap term for the perceived shaking. */
const INTENSITY_LABELS = [
  'I · Not felt',
  'II · Weak',
  'III · Weak',
  'IV · Light',
  'V · Moderate',
  'VI · Strong',
  'VII · Very strong',
  'VIII · Severe',
  'IX · Violent',
  'X · Extreme',
];

/** PAGER assigns the higher of its fatality level and its economic loss level. */
const IMPACT_DESCRIPTIONS: Record<ImpactLevel, Omit<Fact, 'label'>> = {
  green: {
    value: 'Green · Little or no impact',
    note: 'USGS’s model finds deaths, or losses over US$1 million, unlikely.',
  },
  yellow: {
    value: 'Yellow · Regional impact',
    note: 'USGS’s model estimates 1 to 99 deaths, or losses of US$1 million to 100 million.',
  },
  orange: {
    value: 'Orange · National impact',
    note: 'USGS’s model estimates 100 to 999 deaths, or losses of US$100 million to 1 billion.',
  },
  red: {
    value: 'Red · International response likely',
    note: 'USGS’s model estimates 1,000 or more deaths, or losses of US$1 billion or more.',
  },
  pending: { value: 'Pending', note: 'USGS has not released its estimate yet.' },
};

/** Returns only the facts that the feed has. A `felt` or `mmi` of 0 means none. */
export function getImpactFacts({ felt, mmi, alert }: Quake): Fact[] {
  const facts: Fact[] = [];
  if (felt !== null && felt > 0) {
    facts.push({
      label: 'Felt reports',
      value: `${formatCount(felt, 'person', 'people')} reported feeling it`,
    });
  }
  if (mmi !== null && mmi > 0) {
    facts.push({
      label: 'Strongest shaking',
      value: INTENSITY_LABELS[clampNumber(Math.round(mmi), 1, INTENSITY_LABELS.length) - 1],
      note: 'Estimated on the Modified Mercalli scale. Most places felt less.',
    });
  }
  if (alert !== null) facts.push({ label: 'Impact estimate', ...IMPACT_DESCRIPTIONS[alert] });
  return facts;
}
