import Eraser from 'lucide-react-native/icons/eraser';
import Repeat from 'lucide-react-native/icons/repeat';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/AppBar';
import { BottomBar } from '../../components/BottomBar';
import { Button, type ButtonProps } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';

const CONSEQUENCES = [
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'released', icon: Repeat, tone: 'warning' },
  { name: 'anonymous', icon: VenetianMask, tone: 'neutral' },
] as const;

interface DeletionPageProps {
  onBack: () => void;
  action: ButtonProps;
  /** A row below the explanation. */
  children: ReactNode;
}

/** Explains what deleting an account does, to a signed-in or a signed-out reader. */
export function DeletionPage({ onBack, action, children }: DeletionPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <AppBar title={t('settings.deletion.title')} onBack={onBack} />
      <ScrollBody>
        <Text color="textSecondary">{t('settings.deletion.intro')}</Text>
        <RowGroup>
          {CONSEQUENCES.map(({ name, ...tile }) => (
            <ListRow
              key={name}
              title={t(`settings.deletion.${name}.title`)}
              leading={<IconTile {...tile} size={40} />}
            >
              <Text variant="caption" color="textSecondary">
                {t(`settings.deletion.${name}.text`)}
              </Text>
            </ListRow>
          ))}
        </RowGroup>
        <RowGroup>{children}</RowGroup>
      </ScrollBody>
      <BottomBar>
        <Button {...action} />
      </BottomBar>
    </Screen>
  );
}
