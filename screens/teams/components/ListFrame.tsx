import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { SPACING } from '../../../constants/theme';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useSyncRefresh } from '../../../hooks/useSyncRefresh';

type ChildrenProps = { readonly children: ReactNode };

/** FlashList would otherwise follow the first visible row when the order changes. */
export const SORTED_LIST_PROPS = {
  maintainVisibleContentPosition: { disabled: true },
  contentContainerStyle: { ...LIST_CONTENT_STYLE, paddingTop: 0 },
} as const;

/** Centres an empty state in place of a list, and still syncs when it is pulled down. */
export function EmptyListFrame({ children }: ChildrenProps): ReactElement {
  return (
    <ScrollView refreshControl={useSyncRefresh()} contentContainerStyle={styles.empty}>
      {children}
    </ScrollView>
  );
}

type AddButtonProps = { readonly label: string; readonly onPress: () => void };

/** A section's main action below its list. In a short window, ToolbarAddButton replaces it. */
export function FooterAddButton(props: AddButtonProps): ReactElement | null {
  if (useIsShortWindow()) return null;
  return (
    <View style={styles.actionBar}>
      <Button {...props} icon="add" />
    </View>
  );
}

export function ToolbarAddButton(props: AddButtonProps): ReactElement | null {
  return useIsShortWindow() ? <Button {...props} variant="text" isCompact icon="add" /> : null;
}

const styles = StyleSheet.create({
  empty: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  actionBar: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
