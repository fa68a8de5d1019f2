import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useAppState } from '../../../hooks/useAppStore';
import { selectWaitingGroups } from '../../../state/sync/syncSelectors';
import { COLLECTION_ICONS } from '../collectionIcons';

export function WaitingSection(): ReactElement | null {
  const { t } = useTranslation();
  const groups = useAppState(selectWaitingGroups);
  if (groups.length === 0) return null;
  return (
    <Section title={t('sync.waitingTitle')}>
      <RowGroup>
        {groups.map(({ collection, count }) => (
          <ListRow
            key={collection}
            accessible
            icon={COLLECTION_ICONS[collection]}
            title={t(`sync.kinds.${collection}`, { count })}
            trailing={<AppText variant="numberSmall">{count}</AppText>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
