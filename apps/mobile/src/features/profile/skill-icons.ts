import type { Skill } from '@sotto/shared';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import Mountain from 'lucide-react-native/icons/mountain';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shield from 'lucide-react-native/icons/shield';
import Sun from 'lucide-react-native/icons/sun';

export const SKILL_ICONS: Record<Skill, LucideIcon> = {
  selfAwareness: ScanFace,
  selfCompassion: Heart,
  presence: Leaf,
  boundaries: Shield,
  courage: Mountain,
  gratitude: Sun,
  patience: Hourglass,
  clarity: Compass,
};
