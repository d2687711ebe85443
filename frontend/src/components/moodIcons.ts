import type { PlaceCategory } from '@pado/core/model/place';
import {
  isBuiltInSituation,
  type BuiltInSituation,
  type SituationKey,
} from '@pado/core/model/situation';
import type { DayPart } from '@pado/core/time/localTime';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Tag from 'lucide-react-native/icons/tag';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';

const SITUATION_ICONS: Record<BuiltInSituation, LucideIcon> = {
  work: Briefcase,
  commute: TrainFront,
  meeting: Users,
  exercise: Dumbbell,
  social: MessageCircle,
  home: House,
  cafe: Coffee,
  other: Ellipsis,
};

export function situationIcon(key: SituationKey): LucideIcon {
  return isBuiltInSituation(key) ? SITUATION_ICONS[key] : Tag;
}

export const PLACE_ICONS: Record<PlaceCategory, LucideIcon> = {
  home: House,
  work: Briefcase,
  school: GraduationCap,
  cafe: Coffee,
  gym: Dumbbell,
  outdoors: Trees,
  transit: TrainFront,
  other: MapPin,
};

export const DAY_PART_ICONS: Record<DayPart, LucideIcon> = {
  morning: Sunrise,
  afternoon: Sun,
  evening: Sunset,
  night: MoonStar,
};
