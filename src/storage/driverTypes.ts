export type Scalar = string | number | boolean | null;

export interface Connection {
  readonly rows: (statement: string, values: Scalar[]) => Promise<unknown[]>;
  readonly close: () => Promise<void>;
}

/** SQLite files, as a phone or a browser keeps them. */
export interface Driver {
  /** Creates the file if there is none. */
  readonly open: (name: string) => Promise<Connection>;
  readonly exists: (name: string) => Promise<boolean>;
  readonly remove: (name: string) => Promise<void>;
  /** Whether the files stay until the user removes them. */
  readonly isLasting: () => Promise<boolean>;
}

/** SQLite's own words for a full disk. */
export const FULL = 'database or disk is full';
export const NO_STORAGE = 'no storage is available';
