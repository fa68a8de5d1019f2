import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { buildSessionList } from '../../domain/sessions/sessionList';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import type { Session } from '../../schemas/collections';
import { selectSessions } from '../../state/sessions/sessionSelectors';
import { ListHeading } from '../library/ListHeading';
import { CardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LIST_CONTENT_STYLE } from '../ui/ScreenLayout';
import { SearchField } from '../ui/SearchField';
import { SessionRow } from './SessionRow';

type SessionListProps = {
  readonly onSelect: (session: Session) => void;
  readonly refreshControl?: ScrollViewProps['refreshControl'];
};

/** A searchable list of every visible session. It fills its parent. */
export function SessionList({ onSelect, refreshControl }: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sessions = useAppState(selectSessions);
  const [query, setQuery] = useState('');
  const items = useMemo(() => buildSessionList(sessions, today, query), [sessions, today, query]);
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('sessions.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
        refreshControl={refreshControl}
        ListEmptyComponent={
          <EmptyState
            title={t('sessions.noResults.title')}
            message={t('sessions.noResults.message', { query: query.trim() })}
            action={{
              label: t('sessions.noResults.clear'),
              variant: 'outlined',
              onPress: () => setQuery(''),
            }}
          />
        }
        renderItem={({ item, index }) => {
          if (typeof item === 'string')
            return <ListHeading title={t(`schedule.periods.${item}`)} />;
          const isLast = typeof items[index + 1] !== 'object';
          return (
            <View style={isLast && styles.lastRow}>
              <CardSegment isFirst={typeof items[index - 1] === 'string'} isLast={isLast}>
                <SessionRow session={item} today={today} onSelect={onSelect} />
              </CardSegment>
            </View>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  lastRow: { paddingBottom: SPACING.md },
});
