import { AppText } from '@components/ui/AppText';
import { Card } from '@components/ui/Card';
import { ChoiceGroup } from '@components/ui/ChoiceGroup';
import { type FeedFilter, MAG_FILTERS, type MagFilter, TIMEFRAMES } from '@lib/feed/filter';
import { TIMEFRAME_LABELS } from '@lib/format/labels';

const MAG_FILTER_OPTIONS: Record<MagFilter, { label: string; hint: string }> = {
  all: { label: 'All', hint: 'Everything recorded, mostly too small to feel.' },
  '1.0': { label: '1.0+', hint: 'Includes many that only instruments notice.' },
  '2.5': { label: '2.5+', hint: 'From about the size that people nearby can feel.' },
  '4.5': { label: '4.5+', hint: 'Large enough to be listed anywhere on Earth.' },
  significant: {
    label: 'Significant only',
    hint: 'Very large, widely felt or likely to be damaging.',
  },
};

type Props = { filter: FeedFilter; onChange(filter: FeedFilter): void };

export function FilterCards({ filter, onChange }: Props) {
  return (
    <>
      <Card title="Magnitude">
        <ChoiceGroup
          label="Magnitude"
          values={MAG_FILTERS}
          selected={filter.magFilter}
          formatValue={(magFilter) => MAG_FILTER_OPTIONS[magFilter].label}
          onSelect={(magFilter) => onChange({ ...filter, magFilter })}
        />
        <AppText variant="caption" tone="muted">
          {MAG_FILTER_OPTIONS[filter.magFilter].hint}
        </AppText>
      </Card>
      <Card title="Timeframe">
        <ChoiceGroup
          label="Timeframe"
          values={TIMEFRAMES}
          selected={filter.timeframe}
          formatValue={(timeframe) => TIMEFRAME_LABELS[timeframe]}
          onSelect={(timeframe) => onChange({ ...filter, timeframe })}
        />
      </Card>
    </>
  );
}
