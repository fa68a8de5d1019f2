import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { ThemeProvider } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { SAMPLE_MEMBERS } from '../seed/sampleAccounts';
import { SAMPLE_PASSWORD } from '../standIns/createFakeAuth';
import {
  BILLING_SCRIPTS,
  type BillingScript,
  type FakeBilling,
} from '../standIns/createFakeBilling';
import type { Switch } from '../standIns/createSwitch';
import type { DevelopmentServices } from './createDevelopmentServices';

type DevelopmentPanelProps = {
  readonly services: DevelopmentServices;
  readonly onSignIn: (email: string) => Promise<void>;
};

function StandInSwitchRow({
  title,
  value,
}: {
  readonly title: string;
  readonly value: Switch;
}): ReactElement {
  return (
    <SwitchRow
      title={title}
      value={useSyncExternalStore(value.subscribe, value.get)}
      onChange={value.set}
    />
  );
}

function BillingSection({ billing }: { readonly billing: FakeBilling }): ReactElement {
  const [script, setScript] = useState(billing.script);
  const selectScript = (value: BillingScript): void => {
    Object.assign(billing, { script: value });
    setScript(value);
  };
  return (
    <Section title="Next store purchase">
      <ChipGroup
        isWrapped
        options={BILLING_SCRIPTS.map((value) => ({ value, label: value }))}
        value={script}
        onChange={selectScript}
      />
      {script === 'pending' && (
        <Button
          label="Approve pending purchase"
          variant="outlined"
          isCompact
          onPress={billing.approvePendingPurchase}
        />
      )}
    </Section>
  );
}

export function DevelopmentPanel({ services, onSignIn }: DevelopmentPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('');

  const signIn = async (email: string): Promise<void> => {
    setStatus(`Signing in as ${email}…`);
    try {
      await onSignIn(email);
      setStatus('');
      setIsOpen(false);
    } catch (error) {
      setStatus(String(error));
    }
  };

  return (
    <ThemeProvider>
      <Touchable
        accessibilityLabel="Open dev panel"
        hitSlop={{ top: 8, bottom: 8 }}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="construct" size={12} color="onInverseSurface" />
      </Touchable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <View style={styles.screen}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText variant="title">Dev panel</AppText>
            <Section
              title="Test logins"
              trailing={<AppText variant="secondary">Password: {SAMPLE_PASSWORD}</AppText>}
            >
              <RowGroup>
                {Object.values(SAMPLE_MEMBERS).map(({ email, displayName, role }) => (
                  <ListRow
                    key={email}
                    title={`${displayName} (${role})`}
                    subtitle={email}
                    onPress={() => signIn(email)}
                  />
                ))}
              </RowGroup>
              {!!status && <Notice message={status} />}
            </Section>
            <RowGroup>
              <StandInSwitchRow title="Offline" value={services.offlineSwitch} />
              <StandInSwitchRow title="Media storage fails" value={services.mediaFailureSwitch} />
            </RowGroup>
            <BillingSection billing={services.billing} />
            <Button label="Close dev panel" onPress={() => setIsOpen(false)} />
          </ScrollView>
        </View>
      </Modal>
    </ThemeProvider>
  );
}

const useStyles = createStylesHook((colors) => ({
  /** Fits inside the gutter, so that it covers no control. */
  handle: {
    position: 'absolute',
    top: '55%',
    right: 0,
    width: 18,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.thumbnail,
    borderBottomLeftRadius: RADIUS.thumbnail,
    backgroundColor: colors.outline,
  },
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 60,
  },
}));
