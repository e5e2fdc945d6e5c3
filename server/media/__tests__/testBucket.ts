import { AwsClient } from 'aws4fetch'

import { newId } from '../../database/newId'

/** The settings for a fresh bucket at TEST_S3_URL (`http://key:secret@host`). Without one, tests use a folder. */
export async function createTestBucket(storeUrl = process.env.TEST_S3_URL): Promise<Record<string, string>> {
  if (!storeUrl) return {}
  const { origin, password: secretAccessKey, username: accessKeyId } = new URL(storeUrl)
  const url = `${origin}/test-${newId()}`
  const response = await new AwsClient({ accessKeyId, secretAccessKey, service: 's3' }).fetch(url, { method: 'PUT' })
  if (!response.ok) throw new Error(`No bucket was made: ${await response.text()}`)

  return { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey, S3_URL: url }
}
