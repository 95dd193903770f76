import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Frame from 'lucide-react-native/icons/frame';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Save from 'lucide-react-native/icons/save';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Colour, useColours } from './theme';

// Imported one by one: Metro would bundle the whole set.
const ICONS = {
  add: Plus,
  back: ArrowLeft,
  backup: Archive,
  calendar: Calendar,
  check: Check,
  checked: SquareCheck,
  close: X,
  collapse: ChevronUp,
  down: ArrowDownToLine,
  edit: Pencil,
  exhibitions: Landmark,
  expand: ChevronDown,
  extend: CalendarPlus,
  farNext: ChevronsRight,
  farPrevious: ChevronsLeft,
  file: FileText,
  history: RotateCcwClock,
  info: Info,
  logger: Activity,
  more: Ellipsis,
  next: ChevronRight,
  objects: Frame,
  ok: CircleCheck,
  policy: ShieldCheck,
  previous: ChevronLeft,
  reading: Sun,
  rotate: Repeat,
  save: Save,
  search: Search,
  settings: Settings,
  share: Share,
  sort: ArrowDownWideNarrow,
  table: Table,
  trash: Trash,
  unchecked: Square,
  undo: Undo2,
  upload: FileUp,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

export function Icon({
  name,
  colour = 'muted',
  size = 20,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}): ReactElement {
  const Shape = ICONS[name];
  return (
    <View aria-hidden>
      <Shape color={useColours()[colour]} size={size} />
    </View>
  );
}
