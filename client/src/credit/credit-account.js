import { Mutex } from 'async-mutex';
import EventEmitter from 'eventemitter3';

import { fetchCredit, submitReceipt } from '../api/credit';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

/**
 * This phone's copy of the balance and history, and the purchases that add to them. Emits 'change'
 * when `snapshot` is replaced, and 'credited' after each top-up.
 *
 * docs/dial-out.md describes `adapters.billing`.
 */
export class CreditAccount extends EventEmitter {
  /**
   * `purchaseOutcome` is the store's result for the latest purchase, until one is credited.
   * `redeemError` says why a purchase that the store reports has not been credited.
   */
  snapshot = {
    credit: null,
    hasOlderTransactions: false,
    purchaseOutcome: null,
    redeemError: null,
  };

  #context;
  #loadMutex = new Mutex();
  #redeemMutex = new Mutex();

  constructor(context) {
    super();
    this.#context = context;
  }

  refreshCredit() {
    return this.#loadMutex.runExclusive(() => this.#loadPage(FIRST_PAGE_SIZE, []));
  }

  loadOlderTransactions() {
    return this.#loadMutex.runExclusive(() =>
      this.#loadPage(PAGE_SIZE, this.snapshot.credit.transactions),
    );
  }

  /** Returns the server's packs that this build's store sells, each with its `priceLabel`. */
  async listAvailablePacks() {
    const { billing } = this.#context.adapters;
    const { packs, stores } = this.snapshot.credit;
    if (!stores.includes(billing?.store)) return [];
    const products = await billing.listProducts(packs.map((pack) => pack.productId));
    return packs.flatMap((pack) => {
      const product = products.find(({ productId }) => productId === pack.productId);
      return product ? [{ ...pack, priceLabel: product.priceLabel }] : [];
    });
  }

  /** Rejects if the store's payment fails. */
  async buyPack(productId) {
    const { accountToken } = this.snapshot.credit;
    const { billing } = this.#context.adapters;
    this.#updateSnapshot({ purchaseOutcome: null });
    const purchaseOutcome = await billing.requestPurchase({ productId, accountToken });
    this.#updateSnapshot({ purchaseOutcome });
    if (purchaseOutcome === 'purchased') await this.redeemPurchases();
  }

  dismissCancellation() {
    if (this.snapshot.purchaseOutcome === 'cancelled')
      this.#updateSnapshot({ purchaseOutcome: null });
  }

  /** Submits the store's unfinished purchases. The store keeps each until it has been credited. */
  redeemPurchases() {
    const { billing } = this.#context.adapters;
    return this.#redeemMutex.runExclusive(async () => {
      let redeemError = null;
      const recordError = (error) => (redeemError = error);
      try {
        for (const purchase of await billing.listUnfinishedPurchases()) {
          await this.#redeemPurchase(purchase).catch(recordError);
        }
      } catch (error) {
        recordError(error);
      }
      this.#updateSnapshot({ redeemError });
    });
  }

  async #redeemPurchase(purchase) {
    const { adapters, http } = this.#context;
    const { billing } = adapters;
    const { productId, receipt } = purchase;
    try {
      await submitReceipt(http, { store: billing.store, productId, receipt });
    } catch (error) {
      // After any other refusal money may have been paid, so the purchase is kept.
      if (error.code === 'purchase_unpaid') await billing.finishPurchase(purchase);
      throw error;
    }
    await this.refreshCredit();
    this.#updateSnapshot({ purchaseOutcome: null });
    this.emit('credited');
    await billing.finishPurchase(purchase);
  }

  async #loadPage(limit, newerTransactions) {
    const before = newerTransactions.at(-1)?.id;
    // The extra row shows whether there is a further page.
    const page = await fetchCredit(this.#context.http, { limit: limit + 1, before });
    const transactions = [...newerTransactions, ...page.transactions.slice(0, limit)];
    const credit = { ...page, transactions };
    this.#updateSnapshot({ credit, hasOlderTransactions: page.transactions.length > limit });
    return credit;
  }

  #updateSnapshot(changes) {
    this.snapshot = { ...this.snapshot, ...changes };
    this.emit('change');
  }
}
