import { PRO_PRODUCT_IDS } from '@cuelight/domain/operations/billing';
import { OperationError } from '@cuelight/domain/errors';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDependencies } from '../contexts/DependenciesProvider';
import { createPurchaseServer, PurchaseService } from '../services/PurchaseService';

export function usePurchaseService(): PurchaseService {
  const { billing, firebase } = useDependencies();
  return useMemo(
    () => new PurchaseService(billing, createPurchaseServer(firebase.functions)),
    [billing, firebase],
  );
}

export function useProProductsQuery() {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ['proProducts'],
    async queryFn() {
      const products = await billing.getProducts(PRO_PRODUCT_IDS);
      if (products.length === 0) {
        throw new OperationError('storeUnavailable', 'The store knows none of PRO_PRODUCT_IDS');
      }
      return products;
    },
    retry: false,
  });
}

export function usePurchaseMutation() {
  const service = usePurchaseService();
  return useMutation({ mutationFn: (productId: string) => service.purchaseProduct(productId) });
}

export function useRetryVerificationMutation() {
  const service = usePurchaseService();
  return useMutation({ mutationFn: () => service.retryUnverifiedPurchases() });
}

/** Its data is whether an active subscription was found. */
export function useRestorePurchasesMutation() {
  const service = usePurchaseService();
  return useMutation({ mutationFn: () => service.restorePurchases() });
}

export function useManageSubscriptionMutation() {
  const { billing } = useDependencies();
  return useMutation({ mutationFn: () => billing.openSubscriptionManagement() });
}
