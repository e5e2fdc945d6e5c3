import * as z from 'zod'

// A command's version is worked out from its input: the highest `since` among the parts that the input uses.

type Node = {
  additionalProperties?: Node | boolean
  anyOf?: Node[]
  const?: unknown
  enum?: unknown[]
  items?: Node
  oneOf?: Node[]
  properties?: Record<string, Node>
  since?: number
  valuesSince?: Record<string, number>
}

/** The version of each part of an input: `.findings.note` is a field, and `.findings.rating=ok` a value of an enum. */
type Parts = { enums: Set<string>; versions: Map<string, number> }

const partsBySchema = new WeakMap<z.ZodType, Parts>()

/** Marks a new optional field, or a new command's whole input, with the version that brought it. */
export function since<T extends z.ZodType>(version: number, schema: T): T {
  return schema.meta({ ...schema.meta(), since: version })
}

/** Marks new values of an enum, as in `valuesSince({ flood: 2 }, z.enum(HAZARD_TYPES))`. */
export function valuesSince<T extends z.ZodType>(versions: Record<string, number>, schema: T): T {
  return schema.meta({ ...schema.meta(), valuesSince: versions })
}

export function partsOf(schema: z.ZodType): Parts {
  const parts: Parts = partsBySchema.get(schema) ?? { enums: new Set(), versions: new Map() }

  function visit(node: Node, path: string, inherited: number): void {
    const version = Math.max(inherited, node.since ?? 1, parts.versions.get(path) ?? 1)
    parts.versions.set(path, version)
    for (const value of node.enum ?? (node.const === undefined ? [] : [node.const])) {
      parts.enums.add(path)
      parts.versions.set(`${path}=${String(value)}`, node.valuesSince?.[String(value)] ?? version)
    }
    for (const inner of node.anyOf ?? node.oneOf ?? (node.items ? [node.items] : [])) visit(inner, path, version)
    for (const [name, field] of Object.entries(node.properties ?? {})) visit(field, `${path}.${name}`, version)
    if (typeof node.additionalProperties === 'object') visit(node.additionalProperties, `${path}.*`, version)
  }

  if (parts.versions.size === 0) visit(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) as Node, '', 1)
  partsBySchema.set(schema, parts)

  return parts
}

export function latestVersion(schema: z.ZodType): number {
  return Math.max(...partsOf(schema).versions.values())
}

/** Infinity if the input has a field, or a value of an enum, that the schema lacks. */
export function versionOfInput(schema: z.ZodType, input: unknown): number {
  const { enums, versions } = partsOf(schema)

  function versionAt(value: unknown, path: string, depth: number): number {
    if (value === undefined) return 1
    const isListed = enums.has(path) && typeof value === 'string'
    let highest = versions.get(isListed ? `${path}=${value}` : path) ?? Infinity
    // The server asks before it has checked the input, which may be nested without end.
    if (typeof value !== 'object' || value === null || highest === Infinity || depth > 16) return highest
    for (const [key, inner] of Object.entries(value)) {
      const innerPath = Array.isArray(value) ? path : `${path}.${versions.has(`${path}.*`) ? '*' : key}`
      highest = Math.max(highest, versionAt(inner, innerPath, depth + 1))
    }

    return highest
  }

  return versionAt(input, '', 0)
}
