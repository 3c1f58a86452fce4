import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleType } from '../api/generated';
import { Icon } from './Icon';
import { Row } from './Stack';
import { vehicleIcons } from './vehicleIcons';

export function VehicleTypeIcons({ types }: { types: VehicleType[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      gap="xs"
      isWrapping
      accessible
      role="img"
      aria-label={types.map(type => t(`common.vehicleTypes.${type}`)).join(', ')}
    >
      {types.map(type => (
        <Icon key={type} icon={vehicleIcons[type]} color="textSecondary" size={22} />
      ))}
    </Row>
  );
}
