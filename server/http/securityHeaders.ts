import type { FastifyHelmetOptions } from '@fastify/helmet'

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      baseUri: ["'none'"],
      // Photos and documents that wait on the device are read through blob: and data: addresses.
      connectSrc: ["'self'", 'blob:', 'data:'],
      defaultSrc: ["'none'"],
      fontSrc: ["'self'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
      // The PDF preview is the browser's own viewer on a cached file.
      frameSrc: ['blob:'],
      imgSrc: ["'self'", 'blob:', 'data:'],
      manifestSrc: ["'self'"],
      objectSrc: ['blob:'],
      scriptSrc: ["'self'"],
      // react-native-web writes its style sheets at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      workerSrc: ["'self'", 'blob:']
    },
    useDefaults: false
  },
  // The operator's other hosts are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false }
}
