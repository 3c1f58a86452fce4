import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RegionPicker } from '../auth/RegionPicker';

export function RegionsScreen(): ReactElement {
  return <RegionPicker onClose={useNavigation().goBack} />;
}
