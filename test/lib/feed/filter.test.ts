import { getFeedKey, widenFilter } from '@lib/feed/filter';

test('widening extends the timeframe, then lowers the magnitude, then ends', () => {
  const keys = [];
  for (
    let filter = { magFilter: 'significant', timeframe: 'day' };
    filter;
    filter = widenFilter(filter)
  ) {
    keys.push(getFeedKey(filter));
  }
  expect(keys).toEqual([
    'significant_day',
    'significant_week',
    'significant_month',
    '4.5_month',
    '2.5_month',
    '1.0_month',
    'all_month',
  ]);
});
