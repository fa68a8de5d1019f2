import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionSheet } from '../../../components/ui/ActionSheet';
import { AppText } from '../../../components/ui/AppText';
import { CardSegment } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmDialog';
import { EmptyState, LoadingState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { showToast } from '../../../components/ui/ToastOutlet';
import { SPACING } from '../../../constants/theme';
import { joinFacts } from '../../../exports/documents/documentText';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { useThemeColors } from '../../../hooks/useTheme';
import type { ShareLink } from '../../../schemas/functions/sharing';
import { selectMembership } from '../../../state/account/accountSelectors';
import { listShareLinks, revokeShareLink } from '../../../state/sharing/linkActions';
import { useLinkActions } from '../hooks/useLinkActions';
import { useLoadedValue } from '../hooks/useLoadedValue';
import { KIND_ICONS } from './kindIcons';
import { LoadFailure } from './LoadFailure';

type LinkRowProps = {
  readonly link: ShareLink;
  readonly isRevoking: boolean;
  readonly onPress: () => void;
};

function LinkRow({ link, isRevoking, onPress }: LinkRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { formatDate } = useAppStore().dateFormatter;
  const colleagueName = useAppState(
    (state) =>
      selectMembership(state)?.colleagues.find(({ userId }) => userId === link.ownerId)
        ?.displayName,
  );
  const dates = t('sharing.links.dates', {
    start: formatDate(link.createdAt, 'dayMonth'),
    end: formatDate(link.expiresAt, 'dayMonthYear'),
  });
  return (
    <ListRow
      icon={KIND_ICONS[link.kind]}
      title={link.title}
      subtitle={`${joinFacts([t(`documents.kinds.${link.kind}`), colleagueName])}\n${dates}`}
      trailing={
        isRevoking ? (
          <ActivityIndicator color={colors.textSecondary} />
        ) : (
          <Icon name="ellipsis-horizontal" color="textSecondary" />
        )
      }
      disabled={isRevoking}
      onPress={onPress}
    />
  );
}

/** Loads the links from the server when it mounts. */
export function LinkList(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const { sendLink, copyLink } = useLinkActions();
  const { result, reload } = useLoadedValue(useCallback(() => listShareLinks(store), [store]));
  const [menuLink, setMenuLink] = useState<ShareLink | null>(null);
  const [statusByToken, setStatusByToken] = useState<
    Record<string, 'active' | 'revoking' | 'revoked'>
  >({});

  async function revokeLink({ token, title }: ShareLink): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sharing.links.revokeTitle'),
      message: t('sharing.links.revokeMessage', { title }),
      confirmLabel: t('sharing.links.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setStatusByToken((statuses) => ({ ...statuses, [token]: 'revoking' }));
    const isRevoked = await runAction(() => revokeShareLink(store, token));
    setStatusByToken((statuses) => ({ ...statuses, [token]: isRevoked ? 'revoked' : 'active' }));
    if (isRevoked) showToast({ message: t('sharing.links.revoked') });
  }

  if (result.status === 'loading') return <LoadingState />;
  if (result.status === 'failed') {
    return (
      <LoadFailure title={t('sharing.links.errorTitle')} error={result.error} onRetry={reload} />
    );
  }
  const links = result.value.filter(({ token }) => statusByToken[token] !== 'revoked');
  if (links.length === 0) {
    return (
      <EmptyState title={t('sharing.links.emptyTitle')} message={t('sharing.links.emptyMessage')} />
    );
  }
  return (
    <>
      <FlashList
        data={links}
        keyExtractor={({ token }) => token}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.hint}>
            {t('sharing.links.hint')}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === links.length - 1}>
            <LinkRow
              link={item}
              isRevoking={statusByToken[item.token] === 'revoking'}
              onPress={() => setMenuLink(item)}
            />
          </CardSegment>
        )}
      />
      {menuLink && (
        <ActionSheet
          title={menuLink.title}
          onClose={() => setMenuLink(null)}
          actions={[
            {
              title: t('sharing.link.send'),
              icon: 'share-outline',
              onPress: () => sendLink(menuLink),
            },
            {
              title: t('sharing.link.copy'),
              icon: 'copy-outline',
              onPress: () => copyLink(menuLink),
            },
            {
              title: t('sharing.links.revoke'),
              icon: 'unlink-outline',
              isDestructive: true,
              onPress: () => void revokeLink(menuLink),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { marginBottom: SPACING.lg } });
