import type { Markup } from '../../platform/http/page';

/** What differs from one server to the next. */
export interface Facts {
  operator: string;
  /** Whether PRO is sold through the phone stores. */
  stores: boolean;
}

export interface Section {
  /** The same in every language, for links. */
  id: string;
  heading: string;
  points: (string | Markup | false)[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  sections: Section[];
}
