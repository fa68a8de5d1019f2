import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CardSegment } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { MissingRecordScreen } from '../../components/ui/MissingRecordScreen';
import { Notice } from '../../components/ui/Notice';
import { BackHeader, PageTitle } from '../../components/ui/ScreenHeader';
import { LIST_CONTENT_STYLE, ScreenLayout } from '../../components/ui/ScreenLayout';
import { Section } from '../../components/ui/Section';
import { SPACING } from '../../constants/theme';
import { isStaff } from '../../domain/permissions/permissions';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { workspaceSchema } from '../../schemas/account';
import { selectMembership } from '../../state/account/accountSelectors';
import { selectMembers } from '../../state/account/memberSelectors';
import { refreshMemberships, renameWorkspace } from '../../state/account/workspaceActions';
import { InviteCodeCard } from './components/InviteCodeCard';
import { LeaveWorkspaceButton } from './components/LeaveWorkspaceButton';
import { MemberRow } from './components/MemberRow';
import { NameSheet } from './components/NameSheet';
import { PendingInvites } from './components/PendingInvites';
import { useServerValue } from './hooks/useServerValue';

/** An admin often waits here while people join. */
const REFRESH_INTERVAL_MS = 10_000;

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const membership = useAppState(selectMembership);
  const members = useAppState(selectMembers);
  const isOnline = useAppState((state) => state.isOnline);
  const refreshControl = useSyncRefresh();
  const [isRenaming, setIsRenaming] = useState(false);
  useServerValue(refreshMemberships, REFRESH_INTERVAL_MS);
  if (!membership) return <MissingRecordScreen />;

  const { workspace, member, colleagues } = membership;
  const isAdmin = member.role === 'admin';
  const isLastAdmin = isAdmin && !colleagues.some(({ role }) => role === 'admin');

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <BackHeader
          actions={
            isAdmin && (
              <IconButton
                icon="create-outline"
                label={t('club.members.rename')}
                onPress={() => setIsRenaming(true)}
              />
            )
          }
        />
      }
      footer={
        isAdmin && (
          <Button
            label={t('club.invite.title')}
            icon="person-add-outline"
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      <FlashList
        data={members}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={LIST_CONTENT_STYLE}
        refreshControl={refreshControl}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === members.length - 1}>
            <MemberRow member={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle label={t(`club.kinds.${workspace.kind}`)} title={workspace.name} />
            {!isOnline && (
              <Notice
                tone="warning"
                icon="cloud-offline-outline"
                message={t('club.members.offline')}
              />
            )}
            {isOnline && isStaff(member) && <InviteCodeCard canRotate={isAdmin} />}
            <Section title={t(isStaff(member) ? 'club.members.title' : 'club.members.ownRole')} />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {/* The key reloads the invites when someone has used one. */}
            {isAdmin ? (
              <PendingInvites key={members.length} />
            ) : (
              <Notice message={t('club.members.readOnly')} />
            )}
            {!isLastAdmin && <LeaveWorkspaceButton membership={membership} />}
            {isLastAdmin && colleagues.length > 0 && (
              <AppText variant="secondary">{t('club.members.lastAdmin')}</AppText>
            )}
          </View>
        }
      />
      {isRenaming && (
        <NameSheet
          title={t('club.members.rename')}
          schema={workspaceSchema.shape.name}
          initialName={workspace.name}
          onSave={(name) => renameWorkspace(store, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.lg, paddingTop: SPACING.lg },
});
