const INPUT_PARTS = ['params', 'query', 'body'];

export function getField(value, path) {
  return path.reduce((parent, key) => parent?.[key], value);
}

/** A copy of `value` with `replacement` at `path`. */
export function replaceField(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const child = replaceField(value?.[key], remainingPath, replacement);
  return Array.isArray(value) ? Object.assign([...value], { [key]: child }) : { ...value, [key]: child };
}

function listSchemaFields(description, value, path) {
  const { keys = {}, items = [] } = description.matches?.[0].schema ?? description;
  const children = Object.entries({ ...keys, ...items }).map(([key, child]) => ({
    path: [...path, key],
    description: child,
    value: value[key],
  }));
  return children.flatMap((child) => [
    child,
    ...(child.value instanceof Object ? listSchemaFields(child.description, child.value, child.path) : []),
  ]);
}

/** Each field in a route's schemas, with its joi description, as deep as `sample` goes. A list gives its first item. */
export function listFields(route, sample) {
  return INPUT_PARTS.filter((part) => route[part] !== undefined).flatMap((part) =>
    listSchemaFields(route[part].describe(), sample[part] ?? {}, [part]),
  );
}
