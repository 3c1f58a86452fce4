import Cog from 'lucide-react-native/icons/cog';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';

import type { PlaceCategory } from '../../api/generated';
import type { IconComponent } from '../../components/Icon';

export const categoryIcons: Record<PlaceCategory, IconComponent> = {
  parts: Cog,
  workshop: Wrench,
  rental: KeyRound,
  lodge: House,
};

export const PLACE_CATEGORIES = Object.keys(categoryIcons) as PlaceCategory[];
