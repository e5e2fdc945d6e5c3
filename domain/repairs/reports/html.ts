type Part = false | Html | null | number | readonly Part[] | string | undefined

/** Markup that is safe to place in a page. Only `markup` makes it. */
export type Html = { text: string }

function textOf(part: Part): string {
  if (part === false || part === null || part === undefined) return ''
  if (typeof part !== 'object') return String(part).replace(/["&'<>]/g, sign => `&#${sign.charCodeAt(0)};`)

  return 'text' in part ? part.text : part.map(textOf).join('')
}

/** A template that escapes all that is put into it, so that what a user wrote can never become markup. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { text: strings.map((string, at) => string + textOf(parts[at])).join('') }
}
