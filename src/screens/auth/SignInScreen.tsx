import { type ReactElement, useState } from 'react';

import { useAdapters } from '../../adapters/adapters';
import { useCreateVerificationMutation, type Verification } from '../../api/generated';
import { useToast } from '../../components/Toast';
import { CallStep } from './CallStep';
import { PhoneStep } from './PhoneStep';

export function SignInScreen(): ReactElement {
  const { deviceName } = useAdapters();
  const toast = useToast();
  const [createVerification, { isLoading }] = useCreateVerificationMutation();
  const [phone, setPhone] = useState('');
  const [verification, setVerification] = useState<Verification>();

  function startVerification(nextPhone: string): void {
    setPhone(nextPhone);
    createVerification({ verificationCreate: { phone: nextPhone, deviceName } })
      .unwrap()
      .then(setVerification, toast.showError);
  }

  return verification ? (
    <CallStep
      key={verification.id}
      phone={phone}
      verification={verification}
      isRestarting={isLoading}
      onRestart={() => startVerification(phone)}
      onChangeNumber={() => setVerification(undefined)}
    />
  ) : (
    <PhoneStep initialPhone={phone} isSubmitting={isLoading} onSubmit={startVerification} />
  );
}
