import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { BrandHero } from './components/BrandHero';
import { CredentialsForm, type CredentialsMode } from './components/CredentialsForm';

const MODES = ['signIn', 'signUp'] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [mode, setMode] = useState<CredentialsMode>('signIn');
  return (
    <ScreenLayout>
      <BrandHero />
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`auth.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <CredentialsForm
        mode={mode}
        onCodeSent={(email) => navigation.navigate('SignInCode', { email })}
      />
    </ScreenLayout>
  );
}
