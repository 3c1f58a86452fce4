import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { RowGroup } from '../../components/Card';
import { LegalDocument, type LegalDocumentName } from '../../components/LegalDocument';
import { Screen } from '../../components/Screen';
import { SupportRow } from './SupportRow';

interface LegalPageProps {
  name: LegalDocumentName;
  onBack: () => void;
}

export function LegalPage({ name, onBack }: LegalPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t(`legal.${name}.title`)} onBack={onBack} />
      <LegalDocument name={name}>
        <RowGroup>
          <SupportRow />
        </RowGroup>
      </LegalDocument>
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalPage name="terms" onBack={useNavigation().goBack} />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalPage name="privacy" onBack={useNavigation().goBack} />;
}
