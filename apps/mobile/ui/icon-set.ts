// Imported one by one: Metro would otherwise bundle the whole set.
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookUser from 'lucide-react-native/icons/book-user';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Fuel from 'lucide-react-native/icons/fuel';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Minus from 'lucide-react-native/icons/minus';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Scale from 'lucide-react-native/icons/scale';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  add: Plus,
  addUser: UserRoundPlus,
  adjustment: Scale,
  alert: TriangleAlert,
  back: ArrowLeft,
  bank: Landmark,
  bluetooth: Bluetooth,
  calendar: CalendarDays,
  camera: Camera,
  cancel: Ban,
  cart: ShoppingCart,
  cash: Banknote,
  check: Check,
  cheque: ScrollText,
  close: X,
  contacts: BookUser,
  copy: Copy,
  delivery: Truck,
  done: CircleCheck,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  email: Mail,
  error: CircleAlert,
  expense: Fuel,
  forward: ArrowRight,
  gift: Gift,
  info: Info,
  invoice: FileText,
  language: Languages,
  ledger: BookOpen,
  lock: Lock,
  message: MessageCircle,
  minus: Minus,
  next: ChevronRight,
  offline: CloudOff,
  payment: HandCoins,
  pending: Clock,
  phone: Phone,
  printer: Printer,
  product: Package,
  receipt: ReceiptText,
  remove: Trash,
  repeat: Repeat,
  reports: ChartColumn,
  returns: Undo2,
  route: Route,
  scan: ScanBarcode,
  search: Search,
  server: Server,
  settings: Settings,
  share: Share2,
  shop: Store,
  signOut: LogOut,
  skip: CircleSlash,
  sync: RefreshCw,
  synced: CloudCheck,
  torch: Flashlight,
  torchOff: FlashlightOff,
  user: UserRound,
  wallet: Wallet,
};

export type IconName = keyof typeof ICONS;

/** Icons that point along the line of reading. */
export const MIRRORED_ICONS: ReadonlySet<IconName> = new Set([
  'back',
  'forward',
  'next',
  'returns',
  'signOut',
  'delivery',
]);
