import {
  Environment,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { RelayError } from '../http/relay-error';
import type { StoreVerifier } from './store-verifier';

interface AppStoreSettings {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple whether the signing certificates have been revoked (OCSP). */
  enableOnlineChecks: boolean;
}

export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = settings;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
  // The environment never comes from the payload: Xcode and LocalTesting accept unsigned tokens.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function decodeTransaction(receiptToken: string): Promise<JWSTransactionDecodedPayload> {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(receiptToken);
    } catch (error) {
      if (!hasStatus(error, VerificationStatus.INVALID_ENVIRONMENT)) throw error;
      // App Review and TestFlight buy in the sandbox.
      return sandboxVerifier.verifyAndDecodeTransaction(receiptToken);
    }
  }

  return {
    async verifyReceipt(receiptToken) {
      const transaction = await decodeTransaction(receiptToken).catch((cause: unknown) => {
        throw hasStatus(cause, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
          ? new RelayError('store_unavailable', 'The App Store cannot be reached', { cause })
          : new RelayError('receipt_invalid', 'receiptToken failed verification', { cause });
      });
      const { environment, transactionId, productId, quantity = 1 } = transaction;
      if (transaction.revocationDate !== undefined) {
        throw new RelayError('receipt_invalid', 'The purchase has been revoked');
      }
      if (transaction.type !== Type.CONSUMABLE || !transactionId || !productId) {
        throw new RelayError('receipt_invalid', "The transaction's type must be Consumable");
      }
      return {
        transactionId: `${environment}:${transactionId}`,
        productId,
        quantity,
        isTest: environment !== Environment.PRODUCTION,
      };
    },
  };
}

function hasStatus(error: unknown, status: VerificationStatus): boolean {
  return error instanceof VerificationException && error.status === status;
}
