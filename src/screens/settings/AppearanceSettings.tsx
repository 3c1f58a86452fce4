import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings';

const LANGUAGES = ['system', 'en', 'ru'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  return (
    <Card isPadded>
      <Field label={t('settings.language.label')}>
        <SegmentedControl
          radioGroupLabel={t('settings.language.label')}
          options={LANGUAGES.map(value => ({ value, label: t(`settings.language.${value}`) }))}
          value={settings.language}
          onChange={language => dispatch(settingsChanged({ language }))}
        />
      </Field>
      <Field label={t('settings.theme.label')}>
        <SegmentedControl
          radioGroupLabel={t('settings.theme.label')}
          options={THEMES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={theme => dispatch(settingsChanged({ theme }))}
        />
      </Field>
    </Card>
  );
}
