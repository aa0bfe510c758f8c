import type { en } from './en';

type WithStringValues<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : WithStringValues<Messages[Key]>;
};

/** The shape of the English catalogue. A translation that lacks a key fails the type check. */
export type Catalogue = WithStringValues<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
