import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Award from 'lucide-react-native/icons/award';
import Backpack from 'lucide-react-native/icons/backpack';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Contrast from 'lucide-react-native/icons/contrast';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import FoldedMap from 'lucide-react-native/icons/map';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Spline from 'lucide-react-native/icons/spline';
import Sun from 'lucide-react-native/icons/sun';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Tent from 'lucide-react-native/icons/tent';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import {MountainIcon, RadioIcon} from './OwnIcons';

// One import each, because Metro would bundle the whole set.
export const ICONS = {
  arrowDown: ArrowDown,
  arrowLeft: ArrowLeft,
  arrowRight: ArrowRight,
  arrowUp: ArrowUp,
  arrowUpRight: ArrowUpRight,
  award: Award,
  backpack: Backpack,
  backspace: Delete,
  bell: Bell,
  book: BookOpen,
  chart: ChartColumn,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronsUpDown: ChevronsUpDown,
  clock: Clock,
  cloudSun: CloudSun,
  contrast: Contrast,
  download: Download,
  ellipsis: Ellipsis,
  eraser: Eraser,
  flag: Flag,
  flame: Flame,
  footprints: Footprints,
  homework: NotebookPen,
  keyboard: Keyboard,
  lightbulb: Lightbulb,
  lock: Lock,
  lockOpen: LockOpen,
  map: FoldedMap,
  moon: Moon,
  mountain: MountainIcon,
  pencil: PencilLine,
  plus: Plus,
  radio: RadioIcon,
  repeat: Repeat,
  rotateCcw: RotateCcw,
  settings: Settings,
  share: Share,
  shieldCheck: ShieldCheck,
  spline: Spline,
  sun: Sun,
  skip: SkipForward,
  sunMoon: SunMoon,
  tent: Tent,
  trash: Trash,
  trendingUp: TrendingUp,
  undo: Undo2,
  users: Users,
  volume: Volume2,
  warning: TriangleAlert,
  why: CircleQuestionMark,
  wind: Wind,
  x: X,
};
