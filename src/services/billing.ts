export interface Product {
  id: 'ad_free';
  /** As the store formats it. */
  price: string;
}

/** Every call rejects where the store cannot be reached. */
export interface BillingProvider {
  getProduct(id: Product['id']): Promise<Product>;
  /** True once the store has confirmed; false if it or the user refused. */
  purchase(): Promise<boolean>;
  /** Whether the store says that ad-free is owned. */
  restore(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  onEntitlementChange(listener: (owned: boolean) => void): () => void;
}

const unavailable = (): Promise<never> =>
  Promise.reject(new Error('No store is connected.'));

/** Stands in while no store is connected. */
export const noStore: BillingProvider = {
  getProduct: unavailable,
  purchase: unavailable,
  restore: unavailable,
  onEntitlementChange: () => () => undefined,
};
