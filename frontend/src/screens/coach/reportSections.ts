import Search from 'lucide-react-native/icons/search';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const REPORT_SECTIONS = [
  { name: 'overview', icon: TrendingUp },
  { name: 'patterns', icon: Search },
  { name: 'suggestion', icon: Sprout },
] as const;
