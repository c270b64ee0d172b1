import type { Action, Trigger } from '@intray/core/workflow/schema';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Globe from 'lucide-react-native/icons/globe';
import Inbox from 'lucide-react-native/icons/inbox';
import Mail from 'lucide-react-native/icons/mail';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Pencil from 'lucide-react-native/icons/pencil';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { Glyph } from '../ui/icon';

export const TRIGGER_ICONS: Record<Trigger['kind'], Glyph> = {
  submit: Send,
  manual: MousePointerClick,
  statusChange: GitBranch,
  timer: Clock,
  correctionRequest: Undo2,
  correction: Pencil,
};

export const ACTION_ICONS: Record<Action['type'], Glyph> = {
  setStatus: Flag,
  email: Mail,
  document: FileText,
  inbox: Inbox,
  assign: UserCheck,
  webService: Globe,
  dbWrite: Database,
  plugin: Puzzle,
};
