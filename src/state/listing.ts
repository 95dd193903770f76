export { type Counts, type Filter, FILTERS, type Selection } from '../storage/objectIndex';
export type { Queries } from '../storage/queries';
