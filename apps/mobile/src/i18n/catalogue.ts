import type { en } from './en';

type WithStringValues<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : WithStringValues<Messages[Key]>;
};

/** The shape of the English catalogue. A translation that lacks a key fails the type check. */
export type Catalogue = WithStringValues<typeof en>;

type WithoutSingularForms<Messages> = {
  [Key in keyof Messages as Exclude<Key, `${string}_one`>]: Messages[Key] extends string
    ? string
    : WithoutSingularForms<Messages[Key]>;
};

/** The catalogue of a language whose only plural category is `other`, such as Japanese. */
export type UninflectedCatalogue = WithoutSingularForms<Catalogue>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
