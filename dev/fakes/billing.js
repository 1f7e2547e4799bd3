import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const STORAGE_KEY = 'fakeBillingPurchases';
const PENDING_POLL_INTERVAL_MS = 500;

/**
 * A store that charges nothing. server/dev/dial_out.py accepts its receipts.
 *
 * @param storage Keeps unfinished purchases across restarts: `{ getItem, setItem }`
 * @param getOutcome Returns 'purchased', 'pending', 'cancelled' or 'failed'. A pending purchase is
 *   paid once this returns 'purchased'. With 'unreachable', listProducts rejects.
 */
export function createFakeBilling(storage, getOutcome = () => 'purchased') {
  const listeners = new Set();
  const readPurchases = async () => JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  const savePurchases = (purchases) => storage.setItem(STORAGE_KEY, JSON.stringify(purchases));

  async function addPurchase({ productId, accountToken }) {
    const receipt = [bytesToHex(randomBytes(8)), accountToken, productId].join('.');
    await savePurchases([...(await readPurchases()), { productId, receipt }]);
  }

  function payWhenApproved(request) {
    const timer = setInterval(async () => {
      if (getOutcome() !== 'purchased') return;
      clearInterval(timer);
      await addPurchase(request);
      for (const listener of listeners) listener();
    }, PENDING_POLL_INTERVAL_MS);
  }

  return {
    store: 'fake',

    async listProducts(productIds) {
      if (getOutcome() === 'unreachable') throw new Error('The fake store is unreachable');
      return productIds.map((productId) => ({
        productId,
        priceLabel: `$${productId.replace(/\D/g, '')}.00`,
      }));
    },

    async requestPurchase(request) {
      const outcome = getOutcome();
      if (outcome === 'failed') throw new Error('The fake store declined the payment');
      if (outcome === 'purchased') await addPurchase(request);
      if (outcome === 'pending') payWhenApproved(request);
      return outcome;
    },

    listUnfinishedPurchases: readPurchases,

    async finishPurchase({ receipt }) {
      const purchases = await readPurchases();
      await savePurchases(purchases.filter((purchase) => purchase.receipt !== receipt));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
