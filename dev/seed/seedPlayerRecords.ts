import type { AppStore } from '../../state/AppState';

export async function seedPlayerRecords(_store: AppStore): Promise<void> {}
