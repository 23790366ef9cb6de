/** Adds an item to the list that a Map has for a key. */
export function addTo(lists, key, item) {
    if (lists.has(key)) lists.get(key).push(item);
    else lists.set(key, [item]);
}
