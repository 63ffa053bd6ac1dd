import type {AxiosInstance} from 'axios';
import type {IdentityCredential} from '../../../src/platform/identityProvider';

/** What the in-memory server and the real one both offer to a test. */
export interface TestServer {
  httpClient: AxiosInstance;
  /** Returns what Apple's sign-in dialog would for `subject`. */
  createCredential(subject: string): Promise<IdentityCredential>;
}
