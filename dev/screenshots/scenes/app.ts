import { seedTeams } from '../../seed/seedTeams';
import type { Scene } from '../Scene';

export const appScenes: readonly Scene[] = [
  {
    name: 'app-update-required',
    prepare: (store) => store.setState({ launchStatus: 'updateRequired' }),
  },
  { name: 'app-launch-failed', prepare: (store) => store.setState({ launchStatus: 'failed' }) },
  {
    name: 'app-storage-full',
    store: { isOnline: false },
    prepare(store) {
      store.services.storage.isFull = true;
      seedTeams(store);
    },
  },
];
