import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { FOLDER_ROW_HEIGHT } from '../hooks/useFolderDrag';

export const INDENT_WIDTH = 14;

type DisclosureRowProps = {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon: 'folder' | 'person-circle';
  readonly depth: number;
  readonly tacticCount: number;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
  readonly actions?: ReactNode;
};

/** The header of a folder or of a colleague's library. */
export function DisclosureRow({
  title,
  subtitle,
  icon,
  depth,
  tacticCount,
  isExpanded,
  onToggle,
  actions,
}: DisclosureRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={title}
        accessibilityHint={t('library.tacticCount', { count: tacticCount })}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[
          styles.content,
          { paddingLeft: SPACING.md + depth * INDENT_WIDTH },
          !actions && styles.contentWithoutActions,
        ]}
      >
        <Icon
          name={isExpanded ? 'chevron-down' : 'chevron-forward'}
          size={16}
          color="textSecondary"
        />
        <Icon
          name={isExpanded ? icon : `${icon}-outline`}
          size={23}
          color={isExpanded ? 'primary' : 'textPrimary'}
        />
        <View style={styles.text}>
          <AppText variant={depth === 0 ? 'row' : 'bodyStrong'} numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
        <AppText variant="secondary">{tacticCount}</AppText>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: FOLDER_ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingVertical: 6,
  },
  contentWithoutActions: { paddingRight: SPACING.lg },
  text: { flex: 1 },
});
