import type { ActionKey } from '@pado/core/actions/catalogue';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Smile from 'lucide-react-native/icons/smile';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Wind from 'lucide-react-native/icons/wind';

export const ACTION_ICONS: Record<ActionKey, LucideIcon> = {
  breathing: Wind,
  stretching: PersonStanding,
  walk: Footprints,
  meditation: Flower,
  music: Music,
  savour: Smile,
  pause: Hourglass,
  coolOff: Snowflake,
  parkWorries: NotebookPen,
  grounding: Anchor,
  muscleRelease: Hand,
  selfKindness: HandHeart,
  reachOut: MessageCircle,
  tinyTask: ListChecks,
  daylight: Sun,
  windDown: Moon,
  focusSprint: Target,
  threeGoodThings: Star,
  thankSomeone: Gift,
};
