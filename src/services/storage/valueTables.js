/** Named values, stored only once they are set. `group` is 'settings' or 'calculator'. */
export const valueTables = (db) => ({
  async getValues(group) {
    const rows = await db.getAllAsync(`SELECT name, value FROM ${group}`);
    return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
  },

  async saveValues(group, values) {
    for (const [name, value] of Object.entries(values)) {
      await db.runAsync(`REPLACE INTO ${group} VALUES (?, ?)`, [name, JSON.stringify(value)]);
    }
  },
});
