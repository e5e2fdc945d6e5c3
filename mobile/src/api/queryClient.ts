import { QueryClient } from '@tanstack/react-query'

/** Queries always try, once: only the attempt tells whether the server can be reached. */
export const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } })
