import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MoonStar from 'lucide-react-native/icons/moon-star';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';

export const SCHEDULE_ICONS = {
  always: InfinityIcon,
  sleep: MoonStar,
  work: Briefcase,
  evening: BookOpen,
  weekend: Sun,
  custom: SlidersHorizontal,
};
