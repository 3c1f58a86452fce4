import { useConfirm } from './ConfirmDialog';
import { useToast } from './Toast';

type Question = Parameters<ReturnType<typeof useConfirm>>[0];
type SendRequest = () => Promise<{ error?: unknown }>;

/** Asks, sends the request and shows its error. Resolves to whether the request succeeded. */
export function useConfirmedRequest(): (
  question: Question,
  sendRequest: SendRequest,
) => Promise<boolean> {
  const confirm = useConfirm();
  const toast = useToast();
  return async function sendConfirmedRequest(question, sendRequest) {
    if (!(await confirm({ isDestructive: true, ...question }))) {
      return false;
    }
    const { error } = await sendRequest();
    if (error) {
      toast.showError(error);
    }
    return !error;
  };
}
