import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import {
  LEGAL_DOCUMENTS,
  LegalDocument,
  type LegalDocumentName,
} from '../../components/LegalDocument';
import { ModalScreen } from '../../components/ModalScreen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPhone, parsePhone } from '../../lib/phones';
import { spacing } from '../../theme/tokens';
import { AuthLayout } from './AuthLayout';

interface PhoneStepProps {
  initialPhone: string;
  isSubmitting: boolean;
  onSubmit: (phone: string) => void;
}

export function PhoneStep({ initialPhone, isSubmitting, onSubmit }: PhoneStepProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(formatPhone(initialPhone));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [openDocument, setOpenDocument] = useState<LegalDocumentName>();
  const phone = parsePhone(text);

  function submitPhone(): void {
    setIsSubmitted(true);
    if (phone && !isSubmitting) {
      onSubmit(phone);
    }
  }

  return (
    <AuthLayout
      title={t('auth.phone.title')}
      footer={
        <>
          <Text variant="caption" color="textMuted" isCentered>
            {t('auth.phone.consent')}
          </Text>
          <Row isWrapping style={styles.documents}>
            {LEGAL_DOCUMENTS.map(name => (
              <Button
                key={name}
                variant="text"
                isSmall
                label={t(`legal.${name}.title`)}
                onPress={() => setOpenDocument(name)}
              />
            ))}
          </Row>
        </>
      }
    >
      <Text color="textSecondary">{t('auth.phone.intro')}</Text>
      <TextField
        label={t('auth.phone.label')}
        placeholder="+7 900 123-45-67"
        inputMode="tel"
        autoComplete="tel"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitPhone}
        errorKey={isSubmitted && !phone ? 'common.validation.phone' : undefined}
      />
      <Button label={t('common.continue')} isLoading={isSubmitting} onPress={submitPhone} />
      {openDocument && (
        <ModalScreen
          title={t(`legal.${openDocument}.title`)}
          onClose={() => setOpenDocument(undefined)}
        >
          <LegalDocument name={openDocument} />
        </ModalScreen>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  documents: { justifyContent: 'center', columnGap: spacing.lg, rowGap: 0 },
});
