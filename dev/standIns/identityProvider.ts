import axios from 'axios';
import type {
  IdentityCredential,
  IdentityProvider,
} from '../../src/platform/identityProvider';

/** A test login: the development API signs an identity token for `subject`. */
export function createIdentityProvider(
  apiUrl: string,
  subject: string,
): IdentityProvider {
  return {
    isSupported: true,
    signIn: async () => {
      const {data} = await axios.post<Omit<IdentityCredential, 'subject'>>(
        `${apiUrl}/dev/identity`,
        {subject},
      );
      return {...data, subject};
    },
    isCredentialRevoked: async () => false,
    addRevocationListener: () => () => {},
  };
}
