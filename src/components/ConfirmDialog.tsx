import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { useRequiredContext } from '../lib/useRequiredContext';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({...}))` asks before an action. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [question, setQuestion] = useState<
    Question & { resolve: (isConfirmed: boolean) => void }
  >();
  const confirm = useCallback<Confirm>(
    next => new Promise(resolve => setQuestion({ ...next, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    question?.resolve(isConfirmed);
    setQuestion(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={question.title}
          onRequestClose={() => submitAnswer(false)}
        >
          <View style={styles.backdrop}>
            <View role="alertdialog" aria-label={question.title} style={styles.dialog}>
              <Text role="heading" variant="heading">
                {question.title}
              </Text>
              {Boolean(question.message) && <Text color="textSecondary">{question.message}</Text>}
              <Button
                label={question.confirmLabel}
                variant={question.isDestructive ? 'danger' : 'primary'}
                onPress={() => submitAnswer(true)}
                style={styles.confirm}
              />
              <Button
                label={question.cancelLabel ?? t('common.cancel')}
                variant="text"
                isSmall
                onPress={() => submitAnswer(false)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radius.media,
    backgroundColor: colors.surface,
  },
  confirm: { marginTop: spacing.md },
}));
