import type { Factor } from '@pado/core/analysis/trigger';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { DAY_PART_ICONS, situationIcon } from '../../components/moodIcons';

/** Every place gets a pin, which tells the gym from exercise at a glance. */
export function factorIcon(factor: Factor): LucideIcon {
  switch (factor.kind) {
    case 'situation':
      return situationIcon(factor.key);
    case 'daypart':
      return DAY_PART_ICONS[factor.key];
    case 'weekday':
      return CalendarDays;
    case 'place':
      return MapPin;
  }
}
