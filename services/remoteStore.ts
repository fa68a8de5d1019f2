export type RemoteStore = {
  /** Resolves to the unvalidated data of the document at `path`, or null when it does not exist. */
  getDocument(path: string): Promise<unknown>;
};
