const COLUMNS = {
  equivalents: ['name', 'icon', 'priceFen'],
  figures: ['label', 'annualIncomeFen', 'estimateYear'],
};

/** The ordered lists that users edit. `list` is 'equivalents' or 'figures'. */
export const listTables = (db) => ({
  listItems: (list) =>
    db.getAllAsync(`SELECT id, ${COLUMNS[list]} FROM ${list} ORDER BY sortOrder`),

  /** An item without an `id` joins the end of the list. */
  saveItem(list, item) {
    const columns = COLUMNS[list];
    return db.runAsync(
      `INSERT INTO ${list} (id, ${columns}, sortOrder)
       VALUES (?, ${columns.map(() => '?')}, (SELECT ifnull(max(sortOrder), 0) + 1 FROM ${list}))
       ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
      [item.id ?? null, ...columns.map((name) => item[name])],
    );
  },

  reorderItems: (list, ids) =>
    db.runAsync(
      `UPDATE ${list} SET sortOrder = wanted.key
       FROM json_each(?) AS wanted WHERE wanted.value = ${list}.id`,
      [JSON.stringify(ids)],
    ),

  deleteItem: (list, id) => db.runAsync(`DELETE FROM ${list} WHERE id = ?`, [id]),
});
