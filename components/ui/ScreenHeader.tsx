import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type PageTitleProps = {
  readonly title: string;
  readonly label?: string;
  readonly actions?: ReactNode;
};

/** The heavy title under a small uppercase label. */
export function PageTitle({ title, label, actions }: PageTitleProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <View style={styles.text}>
        {!!label && (
          <AppText variant="label" numberOfLines={1}>
            {label}
          </AppText>
        )}
        <AppText variant="title" style={title.length > 28 && styles.longTitle}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

/** The header of a tab's root screen. */
export function TabHeader(props: PageTitleProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <PageTitle {...props} />
    </View>
  );
}

type BackHeaderProps = {
  readonly title?: string;
  readonly subtitle?: string;
  readonly actions?: ReactNode;
  readonly onBack?: () => void;
};

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, actions, onBack }: BackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.backHeader}>
      <IconButton
        icon="chevron-back"
        label={t('common.actions.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.text}>
        {!!title && (
          <AppText
            variant="row"
            accessibilityRole="header"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  longTitle: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  tabHeader: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  backHeader: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
});
