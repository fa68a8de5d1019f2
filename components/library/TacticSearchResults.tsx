import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { TacticFilter } from '../../domain/library/tacticSearch';
import type { Tactic } from '../../schemas/collections';
import { searchTactics, type TacticSection } from '../../state/library/searchTactics';
import { CardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { LIST_CONTENT_STYLE } from '../ui/ScreenLayout';
import { ListHeading } from './ListHeading';

type TacticSearchResultsProps = {
  readonly sections: readonly TacticSection[];
  readonly filter: TacticFilter;
  readonly renderTactic: (tactic: Tactic) => ReactElement;
  readonly onClearFilter: () => void;
};

/** A string is the title of a section. */
type ResultItem = Tactic | string;

export function TacticSearchResults({
  sections,
  filter,
  renderTactic,
  onClearFilter,
}: TacticSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(
    () =>
      searchTactics(sections, filter, t).flatMap(({ title, tactics }): ResultItem[] => [
        title,
        ...tactics,
      ]),
    [sections, filter, t],
  );
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  if (items.length === 0)
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={LIST_CONTENT_STYLE}>
        <EmptyState
          title={t('library.search.noResultsTitle')}
          message={t('library.search.noResultsMessage')}
          action={{ label: t('library.search.clear'), variant: 'outlined', onPress: onClearFilter }}
        />
      </ScrollView>
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item, index) => (typeof item === 'string' ? `heading/${index}` : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item, index }) => {
        if (typeof item === 'string') return <ListHeading title={item} />;
        const isLast = typeof items[index + 1] !== 'object';
        return (
          <CardSegment
            isFirst={typeof items[index - 1] !== 'object'}
            isLast={isLast}
            style={isLast && styles.lastRow}
          >
            {renderTactic(item)}
          </CardSegment>
        );
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, paddingTop: 0 },
  lastRow: { marginBottom: SPACING.md },
});
