export type Auth = {
  /** Resolves to the user id of the Firebase session, or null when there is none or it has expired. */
  getSessionUserId(): Promise<string | null>;
};
