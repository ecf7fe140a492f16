// One import each: the package's index would put every icon it has into the bundle.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Delete from 'lucide-react-native/icons/delete';
import Hand from 'lucide-react-native/icons/hand';
import HandGrab from 'lucide-react-native/icons/hand-grab';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Laptop from 'lucide-react-native/icons/laptop';
import Menu from 'lucide-react-native/icons/menu';
import Mic from 'lucide-react-native/icons/mic';
import Monitor from 'lucide-react-native/icons/monitor';
import Mouse from 'lucide-react-native/icons/mouse';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Move from 'lucide-react-native/icons/move';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Presentation from 'lucide-react-native/icons/presentation';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Settings from 'lucide-react-native/icons/settings';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import Touchpad from 'lucide-react-native/icons/touchpad';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Tv from 'lucide-react-native/icons/tv';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unplug from 'lucide-react-native/icons/unplug';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Watch from 'lucide-react-native/icons/watch';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  air: MousePointer2,
  arrowRight: ArrowRight,
  back: Undo2,
  backspace: Delete,
  bluetooth: Bluetooth,
  bluetoothOff: BluetoothOff,
  check: Check,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  close: X,
  computer: Laptop,
  disconnect: Unplug,
  enter: CornerDownLeft,
  forget: Trash,
  grab: HandGrab,
  hand: Hand,
  help: CircleQuestionMark,
  home: House,
  info: Info,
  keyboard: Keyboard,
  keys: Move,
  leftClick: MousePointerClick,
  microphone: Mic,
  mouse: Mouse,
  mute: VolumeX,
  next: SkipForward,
  other: Monitor,
  pause: Pause,
  phone: Smartphone,
  play: Play,
  previous: SkipBack,
  rename: Pencil,
  rightClick: Menu,
  scroll: ChevronsUpDown,
  searching: BluetoothSearching,
  send: SendHorizontal,
  settings: Settings,
  slides: Presentation,
  stop: Square,
  timer: Timer,
  touchpad: Touchpad,
  tv: Tv,
  volumeDown: Volume1,
  volumeUp: Volume2,
  warning: TriangleAlert,
  watch: Watch,
};

export type IconName = keyof typeof ICONS;
