import type { FieldKind } from '@intray/core/designing/new-parts';
import AtSign from 'lucide-react-native/icons/at-sign';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Euro from 'lucide-react-native/icons/euro';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Type from 'lucide-react-native/icons/type';
import type { Glyph } from '../ui/icon';

export const fieldIcons: Record<FieldKind, Glyph> = {
  text: Type,
  longText: TextAlignStart,
  email: AtSign,
  number: Hash,
  money: Euro,
  date: Calendar,
  choice: CircleDot,
  multipleChoice: ListChecks,
  checkbox: SquareCheck,
  file: Paperclip,
  signature: Signature,
  calculated: Calculator,
  note: Info,
  section: PanelTop,
  repeat: Repeat,
};
