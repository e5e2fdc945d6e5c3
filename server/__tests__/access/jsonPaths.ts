/** The path to every value within some JSON, the whole included. */
export function pathsIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : []

  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))]
}

export const valueAt = (value, path) => path.reduce((parent, key) => parent[key], value)

export function withValueAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement

  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: withValueAt(value[key], rest, replacement) })
}
