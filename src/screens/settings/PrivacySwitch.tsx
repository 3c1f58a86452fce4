import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '../../api/generated';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/Toast';
import { useCurrentUser } from '../../store/hooks';

interface PrivacySwitchProps {
  field: 'isFindableByPhone' | 'sharesContactsWithGuides';
}

export function PrivacySwitch({ field }: PrivacySwitchProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isSavedOn = useCurrentUser()[field];
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  return (
    <SwitchRow
      title={t(`settings.${field}.title`)}
      description={t(`settings.${field}.description`)}
      // The switch moves at once, and moves back if the request fails.
      isOn={isLoading ? Boolean(originalArgs?.meUpdate[field]) : isSavedOn}
      isDisabled={isLoading}
      onChange={isOn =>
        updateMe({ meUpdate: { [field]: isOn } })
          .unwrap()
          .catch(toast.showError)
      }
    />
  );
}
