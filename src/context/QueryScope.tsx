import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";

// Reads and writes are local, so they neither wait for a network nor go stale by themselves.
const defaultOptions = {
  queries: {
    networkMode: "always",
    staleTime: Infinity,
    retry: false,
    refetchOnWindowFocus: false,
  },
  mutations: { networkMode: "always", gcTime: 0 },
} as const;

/** A query cache that ends with its children. */
export function QueryScope({ children }: PropsWithChildren): ReactNode {
  const [client] = useState(() => new QueryClient({ defaultOptions }));
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
