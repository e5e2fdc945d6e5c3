import { existsSync } from 'node:fs'
import { isIP } from 'node:net'
import { resolve } from 'node:path'

import * as z from 'zod'

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal']
const S3_SETTINGS = ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY', 'S3_URL'] as const

function urlSchema(protocol: RegExp, example: string) {
  return z.url({ abort: true, error: `must be an address such as ${example}`, protocol })
}

function commaSeparated(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform(list => list.split(',').map(each => each.trim()))
    .pipe(z.array(item))
}

function isProxyRange(range: string): boolean {
  return PROXY_RANGES.includes(range) || isIP(range) > 0 || z.union([z.cidrv4(), z.cidrv6()]).safeParse(range).success
}

const pathSchema = z.string().transform(path => resolve(path))
const fileSchema = pathSchema.refine(existsSync, 'names a file that does not exist')

/** Each key is an environment variable. */
const settingsSchema = z
  .object({
    ANDROID_CERT_SHA256: commaSeparated(
      z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i, 'must be SHA-256 fingerprints such as AB:CD:…')
    ).optional(),
    ANDROID_PACKAGE: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be a package name such as com.example.app')
      .optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}\.[\w.-]+$/, 'must be a team id and a bundle id, such as ABCDE12345.com.example.app')
      .optional(),
    DATABASE_URL: urlSchema(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
    DATA_DIR: pathSchema.prefault('data'),
    DIRECTIONS: z.enum(['stand-in', 'unavailable'], 'must be stand-in or unavailable').optional(),
    HOST: z.string().default('localhost'),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').optional(),
    MAIL_FROM: z.email('must be an email address').optional(),
    PORT: z
      .string()
      .refine(port => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a whole number from 0 to 65535')
      .transform(Number)
      .default(3000),
    PUBLIC_URL: urlSchema(/^https?$/, 'https://inspection.example.com')
      .transform(address => new URL(address))
      .refine(url => url.href === `${url.origin}/`, 'must have no path')
      .refine(url => url.protocol === 'https:' || url.hostname === 'localhost', 'must start with https://')
      .transform(url => url.origin)
      .optional(),
    /** The ids of the companies that may use the roads and tiles. Unset, all may on a local server. */
    ROADS_COMPANIES: commaSeparated(z.string().regex(/^[0-9a-z]+$/, 'must list company ids')).optional(),
    ROADS_FILE: fileSchema.optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    /** The bucket's address. */
    S3_URL: urlSchema(/^https?$/, 'https://objects.example.com/bucket').optional(),
    SMTP_URL: urlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    TILES_FILE: fileSchema.optional(),
    /** The room that all companies on trial have together. */
    TRIALS_GB: z
      .string()
      .regex(/^\d+(\.\d+)?$/, 'must be a number of gigabytes')
      .transform(Number)
      .optional(),
    /** Whose X-Forwarded-For is believed. */
    TRUST_PROXY: commaSeparated(
      z.string().refine(isProxyRange, `must list addresses, CIDR ranges or ${PROXY_RANGES.join(', ')}`)
    ).default(['loopback'])
  })
  .superRefine((settings, context) => {
    function need(needed: readonly (keyof typeof settings)[], causes = needed): void {
      const cause = causes.find(name => settings[name] !== undefined)
      for (const name of needed.filter(each => cause && settings[each] === undefined)) {
        context.addIssue({ code: 'custom', message: `must be set together with ${cause}`, path: [name] })
      }
    }
    need(['SMTP_URL'], ['PUBLIC_URL'])
    need(S3_SETTINGS)
    need(['ANDROID_CERT_SHA256', 'ANDROID_PACKAGE'])
  })

export type Settings = z.output<typeof settingsSchema>

/** Names every bad setting, and never its value, which may hold a password. An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)))
  if (!result.success) {
    throw new Error(result.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`).join('\n'))
  }

  return result.data
}

/** Otherwise the server is local: it prints sign-in codes and offers the sample company. */
export function isDeployed(settings: Settings): boolean {
  return settings.PUBLIC_URL !== undefined
}
