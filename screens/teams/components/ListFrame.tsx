import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LIST_CONTENT_STYLE } from '../../../components/ui/ScreenLayout';
import { SPACING } from '../../../constants/theme';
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

/** Holds a section's main action below its list. */
export function ListActionBar({ children }: ChildrenProps): ReactElement {
  return <View style={styles.actionBar}>{children}</View>;
}

const styles = StyleSheet.create({
  empty: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  actionBar: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
