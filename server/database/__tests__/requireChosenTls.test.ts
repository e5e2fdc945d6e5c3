import { expect, test } from 'vitest'

import { requireChosenTls } from '../requireChosenTls'

// The hosts are numeric, so nothing is looked up, and nothing here connects.

test.each(['192.0.2.1', '[2001:db8::1]'])(
  'a database at the public address %s needs a choice about TLS',
  async host => {
    const url = `postgres://user:password@${host}/lines`
    await expect(requireChosenTls(url)).rejects.toThrow('sslmode=verify-full')
    for (const mode of ['verify-full', 'disable'])
      await expect(requireChosenTls(`${url}?sslmode=${mode}`)).resolves.toBeUndefined()
  }
)

test.each(['127.0.0.1', '[::1]', '10.1.2.3', '172.18.0.2'])('a database at %s needs none', async host => {
  await expect(requireChosenTls(`postgres://user@${host}/lines`)).resolves.toBeUndefined()
})
