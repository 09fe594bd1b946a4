/** A tree of messages with each text replaced by the names of the values that it shows. */
export const messageValues = (tree) =>
  typeof tree === "string"
    ? [...new Set(tree.match(/(?<={{)\w+/g))].sort()
    : Object.fromEntries(Object.entries(tree).map(([key, branch]) => [key, messageValues(branch)]));
