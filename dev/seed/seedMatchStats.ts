import type { AppStore } from '../../state/AppState';

export async function seedMatchStats(_store: AppStore): Promise<void> {}
