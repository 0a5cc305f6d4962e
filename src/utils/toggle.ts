/** The list without the item if it has it, or with it added if not. */
export const toggle = <Item>(items: Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];
