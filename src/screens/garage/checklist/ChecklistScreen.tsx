import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../../components/AppBar';
import { Screen } from '../../../components/Screen';
import { Checklist } from './Checklist';

/** The Garage tab's checklist as a screen of its own, so that Back returns to the caller. */
export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar title={t('garage.sections.checklist')} onBack={navigation.goBack} />
      <Checklist />
    </Screen>
  );
}
