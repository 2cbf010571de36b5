export const sumOf = (items, measure) => items.reduce((sum, item) => sum + measure(item), 0);
