import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Inbox from 'lucide-react-native/icons/inbox';
import List from 'lucide-react-native/icons/list';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { type TextTone, useTheme } from './theme';

// Imported one by one: the package's index would put every icon in the bundle.
const icons = {
  alert: CircleAlert,
  archive: Archive,
  'arrow-down': ArrowDown,
  'arrow-up': ArrowUp,
  bell: Bell,
  calendar: Calendar,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'cloud-off': CloudOff,
  'cloud-upload': CloudUpload,
  copy: Copy,
  eye: Eye,
  'eye-off': EyeOff,
  'file-text': FileText,
  grip: GripVertical,
  history: RotateCcwClock,
  inbox: Inbox,
  list: List,
  'log-out': LogOut,
  mail: Mail,
  more: Ellipsis,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  refresh: RefreshCw,
  'rotate-ccw': RotateCcw,
  search: Search,
  settings: Settings,
  sun: Sun,
  target: Target,
  trash: Trash,
  trophy: Trophy,
  user: User,
  users: Users,
  x: X,
};

export type IconName = keyof typeof icons;

type IconProps = { name: IconName; size?: number; tone?: TextTone; strokeWidth?: number; label?: string };

/** Decoration, unless it has a `label`. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'text',
  strokeWidth = 1.8,
  label,
}: IconProps) {
  const { colors } = useTheme();
  const Drawing = icons[name];

  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Drawing size={size} color={colors[tone]} strokeWidth={strokeWidth} />
    </View>
  );
});
