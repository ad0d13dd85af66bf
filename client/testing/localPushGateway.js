import { dayOf, daysFrom } from "@drinking-habit/core/days";

/**
 * A PushGateway without a server: it schedules one message a day from the test's fake clock on.
 * `calls` records each register and unregister, and `failures` is how many of the next ones are to fail.
 */
export const createLocalPushGateway = () => {
  const handlers = new Set();

  const record = async (call, answer) => {
    gateway.calls.push(call);
    if (gateway.failures === 0) return answer;
    gateway.failures -= 1;
    throw new Error("unreachable");
  };

  const gateway = {
    calls: [],
    failures: 0,
    register: () =>
      record(
        "register",
        daysFrom(dayOf(new Date()), 60).map((date) => ({ date, tip: `Tip of ${date}` })),
      ),
    unregister: () => record("unregister"),
    onOpen: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    tap: () => handlers.forEach((handler) => handler({ id: dayOf(new Date()) })),
  };
  return gateway;
};
