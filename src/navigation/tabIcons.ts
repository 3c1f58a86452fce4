import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';

export const TAB_ICONS = {
  Trips: Compass,
  Clubs: Users,
  Stories: Camera,
  Garage: Wrench,
  More: LayoutGrid,
};

export type TabName = keyof typeof TAB_ICONS;
