import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import type { User } from '../../../schemas/account';
import { Avatar } from './Avatar';

/** Shows who is signed in, and opens the account screen. */
export function ProfileCard({ user }: { readonly user: User }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      accessibilityHint={t('settings.account.title')}
      style={styles.card}
      onPress={() => navigation.navigate('Account')}
    >
      <Avatar name={user.displayName} isLarge />
      <View style={styles.text}>
        <AppText variant="section" color="onScoreboard" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="secondary" color="onScoreboardSecondary" numberOfLines={1}>
          {user.email}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="onScoreboardSecondary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.scoreboard,
  },
  text: { flex: 1 },
}));
