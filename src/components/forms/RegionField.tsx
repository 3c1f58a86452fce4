import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegions } from '../../api/useRegions';
import { useCurrentUser } from '../../store/hooks';
import { ModalScreen } from '../ModalScreen';
import { RegionList } from '../RegionList';
import { SelectField } from './SelectField';

interface RegionFieldProps {
  value: string;
  onChange: (regionId: string) => void;
  errorKey?: string;
}

export function RegionField({ value, onChange, errorKey }: RegionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { regionIds } = useCurrentUser();
  const { getRegionName } = useRegions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('common.region')}
        errorKey={errorKey}
        valueText={getRegionName(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalScreen title={t('common.region')} onClose={() => setIsOpen(false)}>
          <RegionList
            role="radio"
            selectedIds={[value]}
            pinnedIds={[value, ...regionIds]}
            onPressRegion={regionId => {
              onChange(regionId);
              setIsOpen(false);
            }}
          />
        </ModalScreen>
      )}
    </>
  );
}
