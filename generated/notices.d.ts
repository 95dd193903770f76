/** scripts/licences.mjs writes notices.js at each build. */
export const NOTICES: readonly { readonly name: string; readonly version: string; readonly text: string }[];
