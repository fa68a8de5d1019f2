export type StoreVerifiers = Readonly<Record<string, never>>;
