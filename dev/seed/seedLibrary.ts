import type { AppStore } from '../../state/AppState';

export async function seedLibrary(_store: AppStore): Promise<void> {}
