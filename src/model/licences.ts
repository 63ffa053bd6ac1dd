import components from '../assets/licences/components.json';
import licenceTexts from '../assets/licences/licenceTexts.json';

/** A font or a library that ships in the app. */
export interface LicensedComponent {
  name: string;
  /** An SPDX identifier, and a key of licenceTexts.json. */
  licenceId: string;
  copyright: string | null;
}

export interface Licence {
  id: string;
  name: string;
  text: string;
  components: LicensedComponent[];
}

export function listLicences(): Licence[] {
  return Object.entries(licenceTexts).map(([id, {name, text}]) => ({
    id,
    name,
    text,
    components: components.filter(({licenceId}) => licenceId === id),
  }));
}
