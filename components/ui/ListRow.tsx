import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area. */
  readonly trailing?: ReactNode;
  /** A control beside the pressable area, which screen readers reach separately. */
  readonly action?: ReactNode;
  readonly isDestructive?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  isDestructive = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isPressable = touchableProps.onPress !== undefined;
  const Container = isPressable ? Touchable : View;
  const color = isDestructive ? 'dangerText' : 'textPrimary';
  const hasChevron = isPressable && trailing === undefined && !action && !isDestructive;
  return (
    <View style={styles.row}>
      <Container
        style={[styles.content, !!action && styles.contentBeforeAction]}
        {...(touchableProps as object)}
      >
        {icon ? <Icon name={icon} color={color} /> : leading}
        <View style={styles.text}>
          <AppText variant="row" color={color} numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {hasChevron ? <Icon name="chevron-forward" size={18} color="outline" /> : trailing}
      </Container>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: SPACING.xs },
  text: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
});
