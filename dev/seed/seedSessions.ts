import type { AppStore } from '../../state/AppState';

export async function seedSessions(_store: AppStore): Promise<void> {}
