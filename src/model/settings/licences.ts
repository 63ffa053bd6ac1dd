import tanzilNotice from '../../assets/catalogue/tanzilNotice.json';
import components from '../../assets/licences/components.json';
import licenceTexts from '../../assets/licences/licenceTexts.json';

/** A font or a library that ships in the app. */
interface LicensedComponent {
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

/** Returns the notice word for word, without comment markers or hard wrapping. */
export function getTanzilNotice(): string {
  return tanzilNotice
    .replace(/^#[= ]*/gm, '')
    .replace(/ *\n(?=[a-z])/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
