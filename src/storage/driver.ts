import { open } from '@op-engineering/op-sqlite';
import type { Driver } from './driverTypes';

export const driver: Driver = {
  async open(name) {
    const connection = open({ name });
    return {
      rows: async (statement, values) => (await connection.execute(statement, values)).rows,
      close: () => connection.closeAsync(),
    };
  },
  async exists(name) {
    try {
      open({ name, failOnCreate: true }).close();
      return true;
    } catch {
      return false;
    }
  },
  remove: async name => open({ name }).delete(),
  isLasting: async () => true,
};
