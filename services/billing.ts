export type Billing = {
  getStatus(): Promise<unknown>;
};
