import { useNow } from '@contexts/ClockContext';
import { useServices } from '@contexts/ServicesContext';
import { formatClockTime } from '@lib/format/dateTime';

export function useClockTimeFormatter(): (time: number) => string {
  const { clock } = useServices();
  const now = useNow();
  return (time) => formatClockTime(time, now, clock.uses24HourFormat());
}
