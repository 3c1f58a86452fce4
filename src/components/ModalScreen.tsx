import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { AppBar } from './AppBar';
import { ContentColumn } from './ContentColumn';
import { Screen } from './Screen';

interface ModalScreenProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen step of a form, shown while it is mounted. It has no route of its own. */
export function ModalScreen({
  title,
  subtitle,
  onClose,
  children,
}: ModalScreenProps): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ContentColumn>
        <Screen>
          <AppBar title={title} subtitle={subtitle} onBack={onClose} />
          {children}
        </Screen>
      </ContentColumn>
    </Modal>
  );
}
