import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '../../api/generated';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { KeyboardBar } from '../../components/forms/KeyboardBar';
import { RegionList } from '../../components/RegionList';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { toggleItem } from '../../lib/arrays';
import { useCurrentUser } from '../../store/hooks';

interface RegionPickerProps {
  /** Absent on the first run, where saving the regions leads to the next step. */
  onClose?: () => void;
}

export function RegionPicker({ onClose }: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const user = useCurrentUser();
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const [regionIds, setRegionIds] = useState(user.regionIds);
  const count = regionIds.length;

  return (
    <Screen>
      <AppBar
        title={t('auth.regions.title')}
        subtitle={count ? t('auth.regions.selected', { count }) : t('auth.regions.hint')}
        onBack={onClose}
      />
      <RegionList
        role="checkbox"
        selectedIds={regionIds}
        pinnedIds={user.regionIds}
        onPressRegion={regionId => setRegionIds(toggleItem(regionIds, regionId))}
      />
      <KeyboardBar>
        <Button
          label={t(onClose ? 'common.save' : 'common.continue')}
          isDisabled={count === 0}
          isLoading={isLoading}
          onPress={() =>
            updateMe({ meUpdate: { regionIds } })
              .unwrap()
              .then(() => onClose?.(), toast.showError)
          }
        />
      </KeyboardBar>
    </Screen>
  );
}
