import axios from 'axios';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet } from '../src/components/ActionSheet';
import { IconButton } from '../src/components/IconButton';
import { useToast } from '../src/components/Toast';
import { useConfig } from '../src/config';
import { useAppDispatch, useAppSelector } from '../src/store/hooks';
import { signIn } from '../src/store/sessionThunks';
import { spacing } from '../src/theme/tokens';

const TEST_LOGINS = {
  Rider: '+79000000001',
  Guide: '+79000000002',
  'Club admin': '+79000000003',
  Moderator: '+79000000004',
};

export function TestLogins(): ReactElement | null {
  const { apiUrl } = useConfig();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const isSignedIn = useAppSelector(state => state.session.user !== null);
  const [isOpen, setIsOpen] = useState(false);

  async function signInAs(phone: string): Promise<void> {
    const { data: verification } = await axios.post(`${apiUrl}/auth/verifications`, { phone });
    await axios.post(`${apiUrl}/dev/calls`, { phone });
    const { data: result } = await axios.get(`${apiUrl}/auth/verifications/${verification.id}`);
    await dispatch(signIn(result));
  }

  if (isSignedIn) {
    return null;
  }
  return (
    <View style={[styles.corner, { top: insets.top + spacing.md }]}>
      <IconButton icon={KeyRound} label="Test logins" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Test logins"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={Object.entries(TEST_LOGINS).map(([label, phone]) => ({
          label,
          icon: KeyRound,
          onPress: () => signInAs(phone).catch(toast.showError),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', right: spacing.gutter } });
