import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

export const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export type LegalDocumentName = (typeof LEGAL_DOCUMENTS)[number];

interface LegalDocumentProps {
  name: LegalDocumentName;
  /** Shown after the last section. */
  children?: ReactNode;
}

export function LegalDocument({ name, children }: LegalDocumentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      {t(`legal.${name}.sections`, { returnObjects: true }).map(({ title, text }) => (
        <Card key={title} isPadded>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
      {children}
    </ScrollBody>
  );
}
