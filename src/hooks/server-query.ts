import type { Capabilities } from "@picture-steps/core/api/auth";
import { useQuery } from "@tanstack/react-query";
import { usePlanner } from "@/context/planner";
import { useServices } from "@/context/services";
import { calls } from "@/services/api/calls";
import { send, type Call } from "@/services/api/http";
import { serverKey } from "./keys";
import type { Query } from "./local-query";

const RETRY_INTERVAL = 5000;

/** For the few things that only the server knows. Nothing is kept once the screen closes. */
export function useServerQuery<T>(request: Call<T>): Query<T> {
  const { call } = usePlanner();
  return useQuery({
    queryKey: serverKey(request.path),
    queryFn: () => call(request),
    gcTime: 0,
  });
}

/** What both this build and its server support. Nothing, until the server has answered. */
export function useCapabilities(): Capabilities {
  const services = useServices();
  const request = calls.capabilities();
  const { data } = useQuery({
    queryKey: serverKey(request.path),
    queryFn: () => send(services, request),
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL),
  });
  return {
    signUp: false,
    passwordReset: false,
    ...data,
    google: Boolean(data?.google && services.google),
  };
}
