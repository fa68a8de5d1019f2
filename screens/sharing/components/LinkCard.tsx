import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Field, FieldRow } from '../../../components/ui/Field';
import { Notice } from '../../../components/ui/Notice';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useAsyncAction } from '../../../hooks/useRunAction';
import {
  LINK_LIFETIME_DAYS,
  type LinkLifetimeDays,
  type ShareLink,
} from '../../../schemas/functions/sharing';
import type { ShareSubject } from '../../../schemas/shareSubject';
import { createShareLink } from '../../../state/sharing/linkActions';
import { useLinkActions } from '../hooks/useLinkActions';

function CreatedLink({ link }: { readonly link: ShareLink }): ReactElement {
  const { t } = useTranslation();
  const { dateFormatter } = useAppStore();
  const { sendLink, copyLink } = useLinkActions();
  const date = dateFormatter.formatDate(link.expiresAt, 'dayMonthYear');
  return (
    <>
      <Notice tone="success" icon="checkmark-circle" message={t('sharing.link.ready', { date })} />
      <FieldRow>
        <Button
          label={t('sharing.link.copy')}
          variant="outlined"
          icon="copy-outline"
          isCompact
          onPress={() => copyLink(link)}
        />
        <Button
          label={t('sharing.link.send')}
          variant="outlined"
          icon="share-outline"
          isCompact
          onPress={() => sendLink(link)}
        />
      </FieldRow>
    </>
  );
}

type LinkCardProps = { readonly subject: ShareSubject; readonly onSharePdf: () => void };

export function LinkCard({ subject, onSharePdf }: LinkCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const isOnline = useAppState((state) => state.isOnline);
  const { runAction, isRunning } = useAsyncAction();
  const { sendLink } = useLinkActions();
  const isLive = subject.kind === 'schedule';
  const [lifetimeDays, setLifetimeDays] = useState<LinkLifetimeDays>(isLive ? 365 : 30);
  const [link, setLink] = useState<ShareLink | null>(null);

  async function createLink(): Promise<void> {
    const createdLink = await createShareLink(store, subject, lifetimeDays);
    setLink(createdLink);
    // After a slow upload, the share sheet must not open over another screen.
    if (navigation.isFocused()) sendLink(createdLink);
  }

  function renderControls(): ReactElement {
    if (link) return <CreatedLink link={link} />;
    if (!isOnline) {
      const action = { label: t('sharing.link.usePdf'), onPress: onSharePdf };
      return (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('sharing.link.offline')}
          action={action}
        />
      );
    }
    const options = LINK_LIFETIME_DAYS.map((value) => ({
      value,
      label: t(`sharing.link.lifetimes.days${value}`),
    }));
    return (
      <>
        <Field label={t('sharing.link.lifetime')}>
          <SegmentedControl options={options} value={lifetimeDays} onChange={setLifetimeDays} />
        </Field>
        <Button
          label={t(isRunning ? 'sharing.link.creating' : 'sharing.link.create')}
          variant="outlined"
          icon="link-outline"
          isLoading={isRunning}
          onPress={() => void runAction(createLink)}
        />
      </>
    );
  }

  return (
    <Card>
      <AppText color="textSecondary">
        {t(isLive ? 'sharing.link.liveHint' : 'sharing.link.snapshotHint')}
      </AppText>
      {renderControls()}
    </Card>
  );
}
